import type { CodeMail } from './mail-inbox';

export interface DevStatus {
  samplePhotos: boolean;
  logins: string[];
  mail: CodeMail[];
}
