import {send} from './request';

/** Saves an export under the name that the server gives it. */
export async function download(path: string) {
  const reply = await send('GET', path);
  const link = document.createElement('a');
  link.download = reply.headers.get('content-disposition')?.split('"')[1] ?? '';
  link.href = URL.createObjectURL(await reply.blob());
  link.click();
  URL.revokeObjectURL(link.href);
}
