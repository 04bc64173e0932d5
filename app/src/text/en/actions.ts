// What the parties can do to a booking, by the event that it puts on the timeline.
export const actions = {
  label: {
    confirmed: 'Confirm',
    declined: 'Decline',
    cancelled: 'Cancel booking',
    started: 'Start',
    completed: 'Complete',
    start_undone: 'Undo start',
    completion_undone: 'Undo completion',
    no_show: 'They did not turn up',
    no_show_withdrawn: 'Withdraw report',
    was_there: 'I was there',
    nobody_came: 'Nobody came',
    nobody_came_yet: 'Nobody came',
    work_was_done: 'The work was done',
  },
  undo: 'Undo',
  calledOff: 'It was called off',
  keep: 'Keep booking',
  reason: 'Reason',
  optionalReason: 'Reason (optional)',
  reasonNeeded: 'Needed, since the job is less than 24 hours away.',
  stillInProgress: '“{{job}}” for {{name}} is still in progress.',
  onceUntil: 'You can contest a booking once. You have until {{until}}.',
  question: {
    confirmed: {
      title: 'Confirm despite the clash?',
      message: '{{name}} asked for {{when}}.',
      confirm: 'Confirm anyway',
    },
    declined: {
      title: 'Decline this request?',
      message: 'The slot is freed, and {{name}} is told.',
      confirm: 'Decline request',
    },
    cancelled: {
      title: 'Cancel this booking?',
      message: 'The slot is freed, and {{name}} is told.',
      confirm: 'Yes, cancel it',
    },
    cancelledLate: {
      title: 'Cancel this booking?',
      message: 'It is recorded as cancelled by you, and {{name}} is told.',
      confirm: 'Yes, cancel it',
    },
    cancelledOwn: {
      title: 'Cancel this visit?',
      message: 'Its time is freed. The app sends {{name}} nothing.',
      confirm: 'Yes, cancel it',
    },
    startedOwn: { title: 'Start this job now?', message: 'It is booked for {{when}}.', confirm: 'Start now' },
    completedOwn: {
      title: 'Is this visit finished?',
      message: 'The booking moves to History.',
      confirm: 'Mark as completed',
    },
    started: {
      title: 'Start this job now?',
      message: 'It is booked for {{when}}. {{name}} is told that you have started.',
      confirm: 'Start now',
    },
    completed: {
      title: 'Is the job finished?',
      message: 'The booking moves to History, and {{name}} is told.',
      confirm: 'Mark as completed',
    },
    no_show: {
      title: 'Report a missed appointment?',
      message:
        'The booking is cancelled at once. It counts against {{name}}, unless they dispute it by {{answerBy}}. You can withdraw your report for 48 hours.',
      confirm: 'Report it',
    },
    no_show_withdrawn: {
      title: 'Withdraw your report?',
      message:
        'The booking goes back to “{{status}}”, and {{name}} is told. You can do this until {{until}}.',
      confirm: 'Withdraw it',
    },
    was_there: {
      title: 'Dispute this report?',
      message:
        'The booking stays cancelled, is marked as disputed, and counts against nobody. {{name}} is told.',
      confirm: 'Yes, I was there',
    },
    wasThereAndWorked: {
      title: 'Dispute this report?',
      message: 'The booking goes back to “{{status}}”, marked as disputed. {{name}} is told.',
      confirm: 'Yes, I was there',
    },
    nobody_came: {
      title: 'Report that nobody came?',
      message:
        'The booking is cancelled at once, and you can send the job to someone else. If {{name}} disputes this by {{answerBy}}, it goes back to how it is now, marked as disputed.',
      confirm: 'Report it',
    },
    nobody_came_yet: {
      title: 'Has nobody come yet?',
      message:
        'The booking is confirmed again for {{when}}, marked as disputed, and {{name}} is told. If that time is no longer available, it counts as cancelled by them.',
      confirm: 'Nobody has come',
    },
    work_was_done: {
      title: 'Was the work done?',
      message: 'The booking becomes completed, marked as disputed, and you can review it. {{name}} is told.',
      confirm: 'Yes, it was done',
    },
  },
  prompt: {
    reportedByThem: {
      title: 'Were you there?',
      message:
        '{{name}} says that you were not there, so the booking is cancelled. It counts against you, unless you answer by {{until}}.',
    },
    reportedByYou: {
      title: 'Missed appointment reported',
      message: 'You reported that {{name}} did not turn up. They can dispute it until {{until}}.',
    },
    cancelledLate: {
      title: 'Was the work done?',
      message:
        '{{name}} cancelled after the appointment had begun. If they did the work, say so by {{until}}, and you can review it.',
    },
    overdue: {
      title: 'What happened?',
      message: 'This appointment ended over a day ago, and the booking is still open.',
    },
    notStarted: {
      title: 'This appointment’s time has passed',
      message: 'The job has not been started. If {{name}} was not there, you can report it.',
    },
    early: {
      title: 'Has anyone come?',
      message: '{{name}} marked this job as “{{status}}”, though it is booked for {{when}}.',
    },
  },
  disputed: {
    badge: 'Disputed',
    message: 'You and {{name}} disagree about what happened. The timeline shows what each of you said.',
    noShow: 'A missed appointment was reported and disputed. It counts against nobody.',
  },
  overdue: {
    title: 'What happened?',
    count_one: '{{count}} past booking is still open',
    count_other: '{{count}} past bookings are still open',
    many: 'Over {{shown}} past bookings are still open',
    invitation: 'Say what happened',
    hint: 'These appointments ended over a day ago, and nobody has closed them.',
    none: 'No past booking is still open',
  },
  requestsAnswered: 'No request left to answer',
  step: {
    requested: 'Requested',
    confirmed: 'Confirmed',
    confirmed_at_once: 'Confirmed automatically',
    proposal_accepted: 'Confirmed',
    added: 'Added',
    moved: 'Time changed',
    edited: 'Edited',
    declined: 'Declined',
    expired: 'Expired',
    started: 'Started',
    completed: 'Completed',
    cancelled: 'Cancelled',
    called_off: 'Cancelled',
    not_needed: 'No longer needed',
    start_undone: 'Start undone',
    completion_undone: 'Completion undone',
    no_show: 'Missed appointment reported',
    no_show_withdrawn: 'Report withdrawn',
    was_there: '“I was there”',
    nobody_came: '“Nobody came”',
    nobody_came_yet: '“Nobody came”',
    work_was_done: '“The work was done”',
  },
  byYou: 'By you',
  by: 'By {{name}}',
  acceptedByYou: 'Accepted by you',
  acceptedBy: 'Accepted by {{name}}',
} as const;
