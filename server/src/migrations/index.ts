import { Accounts1799280000001 } from './1799280000001-accounts';
import { Kitchen1799280000002 } from './1799280000002-kitchen';
import { Scans1799280000003 } from './1799280000003-scans';

export const MIGRATIONS = [Accounts1799280000001, Kitchen1799280000002, Scans1799280000003];
