import { launch } from '@/app/launch';
import { realServices } from '@/src/services/real';
import { DevTools } from './dev-tools';
import { notificationSource } from './notifications/source';
import { notifier } from './reminders/notifier';
import { widget } from './widget/host';

// The real app, with stand-ins for what a browser lacks.
launch({ ...realServices(), notificationSource, notifier, widget }, DevTools);
