import type { Upload } from './upload';

export interface UploadGroup {
  oldestUpload: Upload;
  uploads: Upload[];
}

/** Groups `uploads` (oldest first) by kind, and failed ones by their error code too. */
export function groupUploads(uploads: Upload[]): UploadGroup[] {
  const groups = new Map<string, UploadGroup>();
  for (const upload of uploads) {
    const key = upload.state === 'failed' ? `${upload.kind} ${upload.errorCode}` : upload.kind;
    const group = groups.get(key);
    if (group) group.uploads.push(upload);
    else groups.set(key, { oldestUpload: upload, uploads: [upload] });
  }
  return [...groups.values()];
}
