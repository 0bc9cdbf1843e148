import { ScreenFrame } from '@ui/shared/components/layout/ScreenFrame';
import { ScrollBody } from '@ui/shared/components/layout/ScrollBody';
import { StackHeader } from '@ui/shared/components/layout/StackHeader';
import { AccountSection } from '../components/AccountSection';

/** Keeps sign-out and deletion reachable while no team is connected and the tabs are hidden. */
export function AccountScreen() {
  return (
    <ScreenFrame>
      <StackHeader />
      <ScrollBody>
        <AccountSection />
      </ScrollBody>
    </ScreenFrame>
  );
}
