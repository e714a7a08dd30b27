export type ProParams = { Generate: undefined };
