export type DirectoryParams = {
  Directory: undefined;
  ContactRequests: undefined;
  Verification: undefined;
};
