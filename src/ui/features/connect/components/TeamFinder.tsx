import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import type { TeamSearchResult } from '@data/api/types';
import { MIN_SEARCH_LENGTH, parseSearchInput } from '@domain/searchInput';
import { SearchField } from '@ui/shared/components/controls/TextField';
import { Typography } from '@ui/shared/components/display/Typography';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { SPACING } from '@ui/shared/theme/tokens';
import { InlinePrompt } from './InlinePrompt';
import { LinkInstructions } from './LinkInstructions';
import { FoundTeams } from './FoundTeams';

interface TeamFinderProps {
  introduction: string;
  /** Shown below the field while there is nothing to search for. */
  idleContent: ReactNode;
  initialText?: string;
  autoFocus?: boolean;
  onSelect: (team: TeamSearchResult) => void;
}

export function TeamFinder({
  introduction,
  idleContent,
  initialText = '',
  autoFocus,
  onSelect,
}: TeamFinderProps) {
  const { t } = useTranslation('connect');
  const isOnline = useIsOnline();
  const fieldRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialText);
  const [isLinkHelpOpen, setIsLinkHelpOpen] = useState(false);
  const input = parseSearchInput(isOnline ? text : '');

  function openLinkHelp() {
    setText('');
    setIsLinkHelpOpen(true);
    fieldRef.current?.focus();
  }

  function selectTeam(team: TeamSearchResult) {
    Keyboard.dismiss();
    onSelect(team);
  }

  return (
    <>
      <Typography variant="bodyLarge" color="textSecondary" style={styles.introduction}>
        {introduction}
      </Typography>
      <SearchField
        ref={fieldRef}
        label={t('fieldLabel')}
        value={text}
        onChangeText={setText}
        autoFocus={autoFocus}
        readOnly={!isOnline}
      />
      {input.status === 'empty' && (isLinkHelpOpen ? <LinkInstructions /> : idleContent)}
      {(input.status === 'tooShort' || input.status === 'tooLong') && (
        <Typography
          aria-live="polite"
          variant="bodySmall"
          color="textSecondary"
          style={styles.hint}
        >
          {t(`hints.${input.status}`, { minLength: MIN_SEARCH_LENGTH })}
        </Typography>
      )}
      {input.status === 'valid' && (
        <View>
          <FoundTeams query={input.query} onSelect={selectTeam} />
          <InlinePrompt
            text={t('linkHelp.question')}
            label={t('linkHelp.action')}
            onPress={openLinkHelp}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: SPACING.xs },
  hint: { paddingHorizontal: SPACING.xs },
});
