import { workOnPhotos } from '../../server/src/images/photo-work';

// Does what the "photo" says: crashes, hangs, or answers with its process id.
workOnPhotos(async (photo) => {
  if (String(photo) === 'crash') process.kill(process.pid, 'SIGKILL');
  if (String(photo) === 'hang') await new Promise(() => undefined);
  return process.pid;
});
