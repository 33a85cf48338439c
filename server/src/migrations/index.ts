import { Accounts1799280000001 } from './1799280000001-accounts';
import { Kitchen1799280000002 } from './1799280000002-kitchen';
import { Scans1799280000003 } from './1799280000003-scans';
import { OrphanedSessions1799280000004 } from './1799280000004-orphaned-sessions';

export const MIGRATIONS = [
  Accounts1799280000001,
  Kitchen1799280000002,
  Scans1799280000003,
  OrphanedSessions1799280000004,
];
