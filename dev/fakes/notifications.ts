import { useDevStore } from '../dev-store';
import { fakeClock } from './clock';
import { createNotificationCenter } from './notification-center';

export const fakeNotifications = createNotificationCenter(useDevStore, fakeClock);

fakeClock.subscribe(() => fakeNotifications.deliverDue());
