import type { Attachment } from '../../../adapters/mailer';
import { inTurn } from '../../../db/in-turn';
import { drawPaper } from './drawing/draw-paper';
import { fileNameOf, type Paper } from './paper';

/** One asker's papers are drawn one at a time, and give way after each line, so nobody can hold the server up. */
export async function print(paper: Paper, asker: string): Promise<Attachment> {
  return {
    filename: fileNameOf(paper),
    content: await inTurn(`papers for ${asker}`, () => drawPaper(paper)),
  };
}
