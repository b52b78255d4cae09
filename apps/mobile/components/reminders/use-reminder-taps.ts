import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useApp, useAppSelector } from '@/hooks/use-store';
import { selectStage } from '@/src/store/selectors/user';

/** Opens the reminder whose notification was tapped. */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  const { notifier } = useApp().services;
  const inApp = useAppSelector(selectStage) === 'app';
  useEffect(() => {
    if (!inApp) return;
    // The tap that started the app is told at once, while the navigator is still mounting.
    return notifier.onTap((id) => setTimeout(() => navigation.navigate('Reminder', { id })));
  }, [inApp, notifier, navigation]);
}
