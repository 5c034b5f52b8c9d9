import type {TownEvent} from '@village-walk/core';

export interface EventNotifier {
  /** Resolves to whether reminders may be shown. */
  requestPermission(): Promise<boolean>;
  setEnabled(enabled: boolean): Promise<void>;
  /** Replaces any earlier reminder for the same event. */
  scheduleEventReminder(event: TownEvent): Promise<void>;
}

/** No push vendor is taken, so this schedules nothing and only records its calls. */
class LocalEventNotifier implements EventNotifier {
  readonly calls: [method: keyof EventNotifier, argument?: unknown][] = [];

  async requestPermission() {
    this.calls.push(['requestPermission']);
    return true;
  }

  async setEnabled(enabled: boolean) {
    this.calls.push(['setEnabled', enabled]);
  }

  async scheduleEventReminder(event: TownEvent) {
    this.calls.push(['scheduleEventReminder', event]);
  }
}

export const notifier = new LocalEventNotifier();
