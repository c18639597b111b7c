import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import type { PreviewHandle } from '../previewHandle';

const HOUR_MS = 3_600_000;

export function NotificationSection({ preview }: { preview: PreviewHandle }): ReactNode {
  const { clock, notifications, system } = preview.fakes;
  const reminder = notifications.getScheduledReminder();
  const delivered = notifications.getDelivered().at(-1);

  function advanceClock(hourCount: number): void {
    clock.advance(hourCount * HOUR_MS);
    system.enterForeground();
  }

  return (
    <section>
      <h2>Clock and notifications</h2>
      <strong className="clock">
        {dayjs(preview.services.clock.getNow().getTime()).format('ddd, MMM D · HH:mm')}
      </strong>
      <div className="buttons">
        <button onClick={() => advanceClock(1)}>+1 hour</button>
        <button onClick={() => advanceClock(24)}>+1 day</button>
      </div>
      <p>
        {reminder
          ? `A reminder is scheduled daily at ${reminder.time}. It appears here when due.`
          : 'No reminder is scheduled.'}
      </p>
      {delivered && (
        <button className="notification" onClick={notifications.tapNotification}>
          <small>{dayjs(delivered.deliveredAt).format('MMM D, HH:mm')}</small>
          <strong>{delivered.title}</strong>
          {delivered.body}
        </button>
      )}
    </section>
  );
}
