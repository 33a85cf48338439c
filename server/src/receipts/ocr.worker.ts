import sharp from 'sharp';
import { workOnPhotos } from '../images/photo-work';
import { readPage } from './ocr/read-page';
import { toRows } from './ocr/rows';

// No picture is seen twice.
sharp.cache(false);

workOnPhotos(async (photo) => toRows(await readPage(photo)));
