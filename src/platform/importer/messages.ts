import { fileOfBytes, type Entry } from '@/core/formats/archive/entry';
import { LIMITS, MB } from '@/core/formats/limits';
import { tooLarge } from '@/core/formats/refusal';
import { refusalFor } from '@/core/importing/interruption';
import type { Job } from '@/core/importing/job';
import { fileOfBlob } from '../files/blob-file';
import type { PickedFile } from '../files/types';

/** A job as it crosses to a worker. A zip's entry goes still compressed. */
export interface PostedJob extends Omit<Job, 'files'> {
  files: (Omit<Entry, 'data'> & { data: Blob | Uint8Array })[];
}

const READ_WHOLE_BYTES = 16 * MB;

export async function packJob(job: Job): Promise<PostedJob> {
  const files = [];
  for (const entry of job.files) {
    const { file, size, read } = entry.data as PickedFile;
    try {
      if (entry.size > LIMITS.xmlBytes) throw tooLarge(LIMITS.xmlBytes);
      files.push({ ...entry, data: file ?? (await read(0, size)).slice() });
    } catch (error) {
      files.push({ ...entry, data: new Uint8Array(0), refusal: refusalFor(error).message });
    }
  }
  return { ...job, files };
}

export async function unpackJob(job: PostedJob): Promise<Job> {
  const files = job.files.map(async ({ data, ...entry }): Promise<Entry> => {
    if (!(data instanceof Blob)) return { ...entry, data: fileOfBytes(entry.path, data) };
    const file = fileOfBlob(entry.path, data);
    // A file that cannot be read fails again in its turn, and is reported then.
    const bytes = data.size < READ_WHOLE_BYTES && (await data.arrayBuffer().catch(() => null));
    return { ...entry, data: bytes ? fileOfBytes(entry.path, new Uint8Array(bytes)) : file };
  });
  return { ...job, files: await Promise.all(files) };
}
