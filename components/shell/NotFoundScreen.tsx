import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen() {
  return (
    <Screen title="Page not found">
      <Notice
        icon={Compass}
        title="There is no page here"
        message="The address may be mistyped. Your fonts are one step away."
      >
        <Button primary label="Go to your fonts" onPress={() => router.dismissTo('/')} />
      </Notice>
    </Screen>
  );
}
