import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { MessageView } from '@ui/shared/components/feedback/MessageView';

export function CrashView({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();

  return (
    <MessageView
      glyph="whistle-outline"
      tone="danger"
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ label: t('crash.restart'), onPress: () => resetErrorBoundary() }}
    />
  );
}
