import type { Source } from 'pmtiles';

export async function fetchFile(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} could not be loaded (${response.status}).`);
  return response;
}

/** Reads by range. The library's own source fails on a host that ignores ranges; this keeps the file. */
export function hostedSource(key: string, url: string): Source {
  let whole: Blob | undefined;
  return {
    getKey: () => key,
    async getBytes(offset, length, signal) {
      if (!whole) {
        const headers = { Range: `bytes=${offset}-${offset + length - 1}` };
        const response = await fetchFile(url, { headers, signal });
        if (response.status === 206) return { data: await response.arrayBuffer() };
        whole = await response.blob();
      }
      return { data: await whole.slice(offset, offset + length).arrayBuffer() };
    },
  };
}
