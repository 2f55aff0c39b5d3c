import type { photos as korean } from '../ko/photos';
import type { Translation } from '../translation';

export const photos: Translation<typeof korean> = {
  label: 'Photos',
  optionalLabel: 'Photos (optional)',
  required: 'Add at least one photo.',
  sources: { camera: 'Take a photo', gallery: 'From gallery' },
  open: 'Enlarge photo {{number}}',
  remove: 'Remove photo {{number}}',
  removeLabel: 'Remove',
  uploading: 'Uploading photo {{number}}',
  retryUpload: 'Upload photo {{number}} again',
  unreadable: 'Can’t open',
  previous: 'Previous photo',
  next: 'Next photo',
  pickFailed:
    'Couldn’t get the photo. If it keeps failing, close the app completely and open it again. What you entered is kept.',
  openSettings: 'Turn on in Settings',
  permissions: {
    title: 'App permissions',
    heading: 'Every permission is optional',
    description: 'We ask only when you need it, and Holgabun works without them.',
    allow: 'Allow',
    changeInSettings: 'Open phone settings',
    states: {
      granted: 'Allowed',
      denied: 'Not allowed',
      undetermined: 'Asks when needed',
      unneeded: 'No permission needed',
    },
    camera: {
      title: 'Camera',
      purpose:
        'For photographing what you are getting rid of. With it off, you can choose from your gallery.',
    },
    gallery: {
      title: 'Photos',
      purpose:
        'Holgabun sees only the photos you choose, and removes their location data. Selling goods needs at least one photo.',
    },
    notifications: {
      title: 'Notifications',
      purpose: 'For a reminder the evening before a put-out date. Other updates are in your Inbox.',
    },
    noLocation: 'We never ask for your location. Nearby items are found from your saved address.',
  },
};
