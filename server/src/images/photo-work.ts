/** The child's side of a PhotoWorker. If `work` throws, the process ends and is replaced. */
export function workOnPhotos(work: (photo: Buffer) => Promise<unknown>): void {
  process.on('message', async (photo: Buffer) => process.send?.({ result: await work(photo) }));
  process.on('disconnect', () => process.exit());
  // A signal to the whole process group must leave the server time to finish its requests.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
}
