import { useMutation, useQueryClient } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { Button } from '@ui/shared/components/controls/Button';
import { ChoiceChip } from '@ui/shared/components/controls/ChoiceChip';
import { SwitchRow } from '@ui/shared/components/controls/SwitchRow';
import { Notice } from '@ui/shared/components/feedback/Notice';
import { Card, ListCard } from '@ui/shared/components/layout/Card';
import { Inline } from '@ui/shared/components/layout/Inline';
import type { ControlsClient, ControlsState } from './controlsClient';

const PHASE_LABELS = {
  beforeWaivers: 'Before waivers',
  waiversProcessed: 'Waivers processed',
  beforeDeadline: 'Before deadline',
  beforeKickoff: 'Before kickoff',
  live: 'Live',
  fullTime: 'Last whistle',
  final: 'Final',
};

interface FeedControlsProps {
  controls: ControlsClient;
  state: ControlsState;
}

export function FeedControls({ controls, state }: FeedControlsProps) {
  const queryClient = useQueryClient();
  const {
    mutate: runAction,
    isPending,
    error,
  } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onSettled: () => queryClient.invalidateQueries(),
  });

  return (
    <>
      {state.gameweek !== null && (
        <Card title={`Gameweek ${state.gameweek} · jump forward to`}>
          <Inline role="radiogroup" aria-label="Phase" gap="xs" style={styles.phases}>
            {Object.entries(PHASE_LABELS).map(([phase, label]) => (
              <ChoiceChip
                key={phase}
                label={label}
                isSelected={phase === state.phase}
                onPress={() => runAction(() => controls.jumpToPhase(phase))}
              />
            ))}
          </Inline>
          <Button
            glyph="soccer"
            label="Score a goal"
            isBusy={isPending}
            disabled={state.phase !== 'live'}
            onPress={() => runAction(controls.scoreGoal)}
          />
        </Card>
      )}
      {state.feedKind === 'recording' && (
        <Button
          glyph="skip-next"
          label="Next snapshot"
          isBusy={isPending}
          onPress={() => runAction(controls.stepRecording)}
        />
      )}
      {error && <Notice glyph="alert-circle-outline" tone="danger" title={error.message} />}
      {state.feedKind !== 'live' && (
        <ListCard>
          <SwitchRow
            title="Feed down"
            subtitle="The app warns after five minutes"
            value={state.isFeedDown}
            onChange={isDown => runAction(() => controls.setFeedDown(isDown))}
          />
          <Button
            variant="link"
            glyph="fast-forward"
            label="Skip five minutes"
            onPress={() => runAction(controls.skipFiveMinutes)}
          />
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  phases: { flexWrap: 'wrap', rowGap: 0 },
});
