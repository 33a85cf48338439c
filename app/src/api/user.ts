import { changeSettings, type UserChange } from '@zestover/core';
import { commonWords } from '../i18n/common';
import type { Api } from './client';
import { editKind } from './resource';

export const userReads = {
  user: (api: Api) => api('getUser', {}),
  usage: (api: Api) => api('getUsage', {}),
  impact: (api: Api) => api('getImpact', {}),
  community: (api: Api) => api('getCommunity', {}),
};

export const userEdits = {
  changeUser: editKind<UserChange>({
    send: (api, body) => api('changeUser', { body }),
    about: () => commonWords.yourPreferences,
    records: () => ['me'],
    shows: { user: changeSettings },
  }),
};
