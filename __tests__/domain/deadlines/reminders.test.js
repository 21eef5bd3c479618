import {
  getDeadlineState,
  isDeadlineOpen,
} from '../../../includes/domain/deadlines/deadlineState';
import {computeNotificationTime} from '../../../includes/domain/deadlines/notificationTime';
import {reconcileReminder} from '../../../includes/domain/deadlines/reminderChanges';
import {
  buildReminderDrafts,
  buildReminderUpdates,
} from '../../../includes/domain/deadlines/reminderDrafts';

// Times without an offset are in Europe/Berlin.
const SCHEDULED = {
  id: 'first',
  state: 'scheduled',
  dueDate: '2027-01-20',
  leadDays: 3,
  notificationTime: '2027-01-17T08:00:00.000Z',
};

describe('computeNotificationTime', () => {
  it.each([
    [
      '09:00, 3 days before',
      '2027-01-20',
      3,
      '2027-01-10T09:41',
      '2027-01-17T09:00+01:00',
    ],
    [
      '09:00 after daylight saving starts',
      '2027-03-29',
      1,
      '2027-03-10T12:00',
      '2027-03-28T09:00+02:00',
    ],
    [
      '09:00 before daylight saving ends',
      '2027-11-02',
      7,
      '2027-10-10T12:00',
      '2027-10-26T09:00+02:00',
    ],
    [
      'in one minute at exactly 09:00',
      '2027-01-20',
      3,
      '2027-01-17T09:00',
      '2027-01-17T09:01+01:00',
    ],
    [
      'in one minute on the due date',
      '2027-01-20',
      1,
      '2027-01-20T20:00',
      '2027-01-20T20:01+01:00',
    ],
  ])('is %s', (_, dueDate, leadDays, now, expected) => {
    expect(
      computeNotificationTime({dueDate, leadDays, now: new Date(now)}),
    ).toEqual(new Date(expected));
  });

  it.each(['2027-01-20', null])(
    'is null on 21 January for dueDate %s',
    dueDate => {
      expect(
        computeNotificationTime({
          dueDate,
          leadDays: 1,
          now: new Date('2027-01-21T00:00'),
        }),
      ).toBeNull();
    },
  );
});

describe('getDeadlineState', () => {
  it.each([
    ['scheduled', '2027-01-17T08:59', 'scheduled'],
    ['scheduled', '2027-01-17T09:00', 'notified'],
    ['detected', '2027-01-20T23:59', 'detected'],
    ['detected', '2027-01-21T00:00', 'expired'],
    ['notified', '2027-01-21T00:00', 'expired'],
    ['dismissed', '2027-01-21T00:00', 'dismissed'],
    ['expired', '2027-01-20T22:00', 'detected'],
  ])('reads %s at %s as %s', (state, now, expected) => {
    expect(getDeadlineState({...SCHEDULED, state}, new Date(now))).toBe(
      expected,
    );
  });

  it('keeps a deadline without a date open', () => {
    expect(
      isDeadlineOpen(
        {state: 'detected', dueDate: null},
        new Date('2099-01-01'),
      ),
    ).toBe(true);
  });
});

describe('reconcileReminder', () => {
  it.each([
    [
      'fired before a move west',
      '2027-01-17T06:00',
      '2027-01-17T07:00',
      false,
      'notified',
    ],
    [
      'still pending after a move west',
      '2027-01-17T06:00',
      '2027-01-17T07:00',
      true,
      'scheduled',
    ],
    [
      'fired after a move east',
      '2027-01-17T15:00',
      '2027-01-17T10:00',
      false,
      'notified',
    ],
    [
      'still pending after a move east',
      '2027-01-17T15:00',
      '2027-01-17T10:00',
      true,
      'scheduled',
    ],
  ])(
    'follows the OS for a reminder %s',
    (_, notificationTime, now, isPending, expected) => {
      const {state} = reconcileReminder(
        {...SCHEDULED, notificationTime},
        {now: new Date(now), isPending},
      );

      expect(state).toBe(expected);
    },
  );

  it('does not postpone a one-minute reminder', () => {
    const notificationTime = '2027-01-20T19:01:00.000Z';

    expect(
      reconcileReminder(
        {...SCHEDULED, notificationTime},
        {now: new Date('2027-01-20T20:00:30'), isPending: true},
      ),
    ).toEqual({state: 'scheduled', notificationTime});
  });
});

describe('reminder drafts', () => {
  it('leaves a fired reminder alone when another one is saved', () => {
    const detected = {id: 'second', state: 'detected', dueDate: '2027-02-20'};
    const drafts = buildReminderDrafts(
      [{...SCHEDULED, state: 'notified'}, detected],
      new Date('2027-01-18T12:00'),
    );

    expect(buildReminderUpdates(drafts, 3)).toMatchObject([
      {deadline: {id: 'second'}, hasReminder: true},
    ]);
  });

  it('clears isDateEdited when the date from the letter is chosen again', () => {
    const deadline = {
      ...SCHEDULED,
      ruleDueDate: '2027-01-22',
      isDateEdited: true,
    };

    const [{changes}] = buildReminderUpdates(
      [{deadline, dueDate: '2027-01-22', isSelected: true}],
      3,
    );

    expect(changes.isDateEdited).toBe(false);
  });
});
