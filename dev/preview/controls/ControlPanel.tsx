import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { SegmentedControl } from '@ui/shared/components/controls/SegmentedControl';
import { Logo } from '@ui/shared/components/display/Logo';
import { Typography } from '@ui/shared/components/display/Typography';
import { Notice } from '@ui/shared/components/feedback/Notice';
import { Card } from '@ui/shared/components/layout/Card';
import { Inline } from '@ui/shared/components/layout/Inline';
import { joinDetails } from '@ui/shared/format/text';
import { SPACING } from '@ui/shared/theme/tokens';
import type { FakePushService } from '../../fakes/fakePushService';
import type { ControlsClient, ControlsState } from './controlsClient';
import { FeedControls } from './FeedControls';

const PERMISSION_OPTIONS = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
] as const;

interface ControlPanelProps {
  controls: ControlsClient;
  state: ControlsState | undefined;
  pushService: FakePushService;
}

export function ControlPanel({ controls, state, pushService }: ControlPanelProps) {
  const permission = useStore(pushService.store, pushState => pushState.permission);

  return (
    <ScrollView
      role="region"
      aria-label="Preview controls"
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      <Inline gap="md">
        <Logo size={32} />
        <Typography variant="heading">Draftside preview</Typography>
      </Inline>
      {state ? (
        <>
          <Card title="Search for">
            <Typography variant="bodySmall">
              {joinDetails(...state.teamNames) || "Your team's link or id"}
            </Typography>
          </Card>
          <FeedControls controls={controls} state={state} />
        </>
      ) : (
        <Notice
          glyph="server-off"
          title="Waiting for the dev server"
          message="npm run dev starts it."
        />
      )}
      <Card title="Notification permission">
        <SegmentedControl
          options={PERMISSION_OPTIONS}
          value={permission}
          onChange={pushService.setPermission}
        />
      </Card>
      {state?.latestMail && (
        <Card title="Latest sign-in code">
          <Inline justify="space-between">
            <Typography variant="figureLarge">{state.latestMail.code}</Typography>
            <Typography variant="caption" color="textSecondary" numberOfLines={1}>
              {state.latestMail.to}
            </Typography>
          </Inline>
        </Card>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { width: 310, flexGrow: 0, flexShrink: 0, alignSelf: 'stretch' },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
});
