import type { Page } from '@holgabun/contracts/common/pagination';
import type {
  CreateKeywordAlertRequest,
  KeywordAlert,
} from '@holgabun/contracts/share/keyword-alerts';
import { deleteJson, getJson, postJson } from './client';

export const keywordAlertKeys = {
  root: 'keyword_alert',
  list: ['keyword_alert', 'list'],
};

export function listKeywordAlerts(): Promise<Page<KeywordAlert>> {
  return getJson('/keyword-alerts');
}

export function createKeywordAlert(request: CreateKeywordAlertRequest): Promise<KeywordAlert> {
  return postJson('/keyword-alerts', request);
}

export function deleteKeywordAlert(id: string): Promise<void> {
  return deleteJson(`/keyword-alerts/${id}`);
}
