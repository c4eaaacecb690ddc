import type { Article } from '../article';

export const ACCOUNT: Omit<Article, 'shelf'>[] = [
  {
    id: 'guide-export',
    icon: 'folder-open',
    title: 'Portfolios and exports',
    summary: 'Copies for a family, a drive or yourself',
    sections: [
      {
        heading: 'A child’s portfolio',
        text: 'On the child’s page tap “More”, then “Export portfolio”. Choose the dates and what to include, and tap “Export ZIP”. It holds a PDF of each record, and the photos. Over 500 MB, narrow the dates and make two.',
      },
      {
        heading: 'While it is made',
        text: 'Keep Fairywren open and carry on working. When the bar at the bottom offers “Save ZIP”, choose Files or a drive that your service has authorised.',
      },
      {
        heading: 'Everything',
        text: '“Export everything” in Settings copies every record and photo, with nothing left out, so keep it private. Both exports include archived children, and work after your subscription ends.',
      },
    ],
  },
  {
    id: 'guide-sync',
    icon: 'cloud-done',
    title: 'Working offline, and two devices',
    summary: 'Saving, backing up and settling differences',
    sections: [
      {
        heading: 'Without the internet',
        text: 'Everything saves on your device first. “Unsynced” means a record is only there so far, and “Synced” means it is backed up. Syncing happens by itself while Fairywren is open. The Sync row in Settings shows what is waiting, and offers “Retry” if anything is stuck.',
      },
      {
        heading: 'Photos',
        text: '“Synced without photos” means that the words are backed up and the photos are only on this device. If you see it, use “Export everything” now and then to keep a copy.',
      },
      {
        heading: 'Another phone or tablet',
        text: 'Sign in, and your records arrive. If you change one record on both, the later version is used and the other is kept as a “Conflict copy”. Tap “Review” on Home to keep either or both, or to combine a day’s entries.',
      },
      {
        heading: 'Signing out',
        text: 'Your records stay on the device, closed to anyone else who signs in. Anything unsynced goes up when you return.',
      },
    ],
  },
  {
    id: 'guide-subscription',
    icon: 'card',
    title: 'Your subscription',
    summary: 'The trial, cancelling and leaving',
    sections: [
      {
        heading: 'The free trial',
        text: 'The first time you add something, tap “Start trial” for seven days free. It then renews monthly through your app store. “Subscription” in Settings shows where you stand.',
      },
      {
        heading: 'If it ends',
        text: 'You can still read, print and export everything. Adding and editing come back with “Subscribe”. “Restore” brings over a subscription that you already pay for.',
      },
      {
        heading: 'Deleting your account',
        text: 'Export your records, and cancel in your app store, since deleting doesn’t stop the payments. Then tap “Delete account” in Settings. It can’t be undone.',
      },
    ],
  },
];
