export const selling = {
  desk: {
    title: 'Order desk',
    about: 'Accept, reject, assign and export orders',
    undecided: 'To decide',
    recovered: 'Recovered',
    next: 'Next order',
    clearMessage:
      'Orders arrive here as soon as your reps submit and sync them.',
    clearTitle: 'Nothing to decide',
    chooseMessage: 'Read it here, then accept it, reject it or assign it.',
    accept: 'Accept',
    acceptTitle: 'Accept {{what}}?',
    acceptMessage:
      'The total is {{total}}. An accepted order can still be rejected.',
    accepted: '{{what}} accepted',
    reject: 'Reject',
    rejectTitle: 'Reject {{label}}',
    reason: 'Reason',
    reasonHint: 'The rep sees this. A rejection cannot be undone.',
    rejected: '{{label}} rejected',
    recoveredTitle: 'Recovered from a tablet',
    recoveredMessage:
      'The backup that was restored lacked this order. Check whether it has already been shipped.',
  },
  customers: {
    title: 'Customers',
    about: 'Add them, and assign them to reps',
    emptyMessage:
      'Import the list that you already have, or add them one by one.',
  },
  assign: {
    action: 'Assign',
    title: 'Assign {{what}} to',
    done: '{{what}} assigned to {{name}}',
    assignedTo: 'Assigned to {{name}}',
    allReps: 'All reps',
    nobody: 'Unassigned',
  },
};
