import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useRootNavigation } from '@/navigation/routes';

/** Asks for confirmation before the form closes while `isActive`. */
export function DiscardGuard({ isActive }: { isActive: boolean }) {
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isActive, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title="Discard this report?"
      message="It hasn’t been saved or shared yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
