const DEFAULT_REGION = 'us-east-1';

/** Such as `s3.eu-west-1.amazonaws.com`, `s3-us-west-2.amazonaws.com` or `s3.us-west-004.backblazeb2.com`. */
const REGION_IN_HOST = /[.-]([a-z]{2}(?:-[a-z]+)+-\d+)\./;
const AWS_HOST_SUFFIX = /\bs3(?:[.-][a-z]{2}(?:-[a-z]+)+-\d+)?\.amazonaws\.com$/;

export function guessRegion(origin: string): string {
  return REGION_IN_HOST.exec(origin)?.[1] ?? DEFAULT_REGION;
}

/** AWS serves a bucket only from the host of its own region. Any other origin is returned unchanged. */
export function getRegionalOrigin(origin: string, region: string): string {
  return origin.replace(AWS_HOST_SUFFIX, `s3.${region}.amazonaws.com`);
}
