import { t } from 'i18next';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { SyncNotice } from '@data/stores/stores';
import { MAX_TEAM_COUNT } from '@domain/limits';
import { useToast } from '@ui/shared/components/feedback/Toast';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';

function describeNotice(notice: SyncNotice): string {
  if (notice.type === 'sessionEnded') {
    return t('account:notices.sessionEnded');
  }
  const { change, code } = notice;
  if (change.type !== 'addTeam' && change.type !== 'addWatchItem') {
    return t('account:notices.changeRejected');
  }
  const name = change.type === 'addTeam' ? change.team.teamName : change.item.player.name;
  const isLimitError = code === 'teamLimitReached' || code === 'watchlistLimitReached';
  return t(`account:notices.${isLimitError ? code : 'additionRejected'}`, {
    name,
    maxCount: MAX_TEAM_COUNT,
  });
}

/** Tells the user about a rejected change or an ended session, once the app is in the foreground. */
export function useSyncNoticeToast(): void {
  const { runtime } = useDataLayer().stores;
  const notice = useStore(runtime, state => (state.isForeground ? state.notice : null));
  const showToast = useToast();

  useEffect(() => {
    if (notice) {
      showToast({ message: describeNotice(notice) });
      runtime.setState({ notice: null });
    }
  }, [notice, runtime, showToast]);
}
