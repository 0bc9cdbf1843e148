import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import type { Review } from '@data/api/types';
import { useToast } from '@ui/shared/components/feedback/Toast';
import { buildShareMessage } from '../format/summary';

export function useShareReview(): (review: Review) => void {
  const { t } = useTranslation('review');
  const showToast = useToast();

  return review => {
    Share.share({ message: buildShareMessage(review) }).catch(() =>
      showToast({ message: t('shareFailed') }),
    );
  };
}
