import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@ui/shared/components/controls/Button';
import { Touchable } from '@ui/shared/components/controls/Touchable';
import { Logo } from '@ui/shared/components/display/Logo';
import { Typography } from '@ui/shared/components/display/Typography';
import { formatClockTime } from '@ui/shared/format/dates';
import { joinPhrases } from '@ui/shared/format/text';
import { DARK_PALETTE } from '@ui/shared/theme/palette';
import { FONTS, RADII, SPACING } from '@ui/shared/theme/tokens';
import type { FakePushService } from '../../fakes/fakePushService';
import { BEZEL_STYLE, PHONE_INSETS, PHONE_WIDTH } from '../phone/phoneMetrics';
import { SystemBars } from '../phone/SystemBars';
import { getTrailingFigure, LiveScoreCard } from './LiveScoreCard';

const dateFormat = new Intl.DateTimeFormat('en-GB', {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
});

interface LockScreenProps {
  pushService: FakePushService;
  currentTime: string;
}

export function LockScreen({ pushService, currentTime }: LockScreenProps) {
  const { messages, liveCard, permission } = useStore(pushService.store);
  const isCardExpired =
    liveCard?.dismissAt && Date.parse(liveCard.dismissAt) <= Date.parse(currentTime);
  const card = isCardExpired ? null : liveCard;
  const openLink = (link: string) => void pushService.emit({ type: 'opened', link });

  return (
    <View role="region" aria-label="Lock screen" style={styles.screen}>
      <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
        <View style={styles.clock}>
          <Typography variant="labelLarge">{dateFormat.format(new Date(currentTime))}</Typography>
          <Typography style={styles.time}>{formatClockTime(currentTime)}</Typography>
        </View>
        {card && (
          <View>
            <Touchable
              role="button"
              aria-label="Live score card"
              onPress={() => openLink(card.attributes.link)}
            >
              <LiveScoreCard card={card} />
            </Touchable>
            <Button
              variant="link"
              label="Dismiss card"
              onPress={() => void pushService.dismissLiveCard()}
            />
          </View>
        )}
        {messages.map(({ title, body, link }, index) => (
          <Touchable
            key={messages.length - index}
            role="button"
            aria-label={joinPhrases(title, body)}
            onPress={() => openLink(link)}
            style={styles.message}
          >
            <Logo size={36} />
            <View style={styles.messageText}>
              <Typography variant="labelSmall">{title}</Typography>
              <Typography variant="bodySmall">{body}</Typography>
            </View>
          </Touchable>
        ))}
        {messages.length === 0 && (
          <Typography variant="bodySmall" color="textSecondary" align="center">
            {permission === 'granted'
              ? 'Alerts appear here.'
              : 'Allow notifications to see alerts here.'}
          </Typography>
        )}
      </ScrollView>
      <SystemBars
        islandContent={
          card && (
            <>
              <Typography variant="figureSmall" color="primary">
                {card.content.teamScore}
              </Typography>
              <Typography variant="figureSmall" color="opponent">
                {getTrailingFigure(card)}
              </Typography>
            </>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    ...BEZEL_STYLE,
    width: PHONE_WIDTH,
    flexShrink: 1,
    backgroundColor: DARK_PALETTE.background,
  },
  scroll: { marginTop: PHONE_INSETS.top },
  content: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: PHONE_INSETS.bottom },
  clock: { alignItems: 'center', paddingVertical: SPACING.xl },
  time: { fontFamily: FONTS.semiBold, fontSize: 80, lineHeight: 88, letterSpacing: -2 },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.hero,
    backgroundColor: DARK_PALETTE.surfaceVariant,
  },
  messageText: { flex: 1 },
});
