export type DirectoryParams = {
  Directory: undefined;
  DirectoryProfile: { userId: string };
  EditDirectoryProfile: undefined;
  ContactRequests: undefined;
  Verification: undefined;
  VerificationApplication: undefined;
};
