const COMPRESSED_EXTENSIONS = new Set(
  [
    'avif gif heic heif jpeg jpg jxl png webp',
    '3gp avi flv m4v mkv mov mp4 webm wmv',
    'aac amr flac m4a m4b mp3 oga ogg opus wma',
    '7z br bz2 gz rar tbz tbz2 tgz txz xz zip zst',
    'aab apk cbr cbz docx epub jar odp ods odt pptx woff woff2 xlsx',
  ].flatMap((extensions) => extensions.split(' ')),
);

/** True for a file type that deflate cannot shrink further. */
export function isCompressedName(name: string): boolean {
  return COMPRESSED_EXTENSIONS.has(name.slice(name.lastIndexOf('.') + 1).toLowerCase());
}
