export interface LegalDocument {
  /** Where the server shows it, with the operator's contact address added. */
  path: string;
  title: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}

const privacy: LegalDocument = {
  path: '/privacy',
  title: 'Privacy policy',
  summary:
    'Your logbook is copied to the Stintbook server so that it can sync. Your GPS traces and videos stay on your phone. There are no ads and no analytics, and nothing is sold.',
  sections: [
    {
      heading: 'What stays on your phone',
      paragraphs: [
        'Stintbook never uploads a GPS trace, a video or a logger file. Imports are read on the phone. These leave it only when you export or share them yourself.',
        'Your location is used to time laps while you record, also with the screen off, and to place a start/finish line when you ask for that. Your phone shows when recording is active.',
      ],
    },
    {
      heading: 'What the server holds',
      paragraphs: [
        'From Google, when you sign in: your account’s id, name and e-mail address. The server never sees your password.',
        'From the app: your display name and units; tracks and layouts with the position of their start/finish lines; events, sessions and lap times; cars, modifications, consumables and setups; your notes; and the name of your public link.',
        'The server’s logs record each request’s time, path and IP address, to find faults and abuse. They hold no notes and no sign-in tokens.',
      ],
    },
    {
      heading: 'What other people see',
      paragraphs: [
        'Nothing, until you turn on your public page. Anyone with its link then sees your display name, track and layout names, event dates, lap times and statistics.',
        'It never shows notes, your e-mail address, cars, modifications, setups, consumables or video. Turning it off takes effect at once. It sets no cookies and runs no scripts.',
      ],
    },
    {
      heading: 'What Google sees',
      paragraphs: [
        'Google handles the sign-in, so it knows that you use Stintbook. Google Maps draws the map, so it receives the area that you are viewing, your IP address and details of your device. Google’s own privacy policy covers both.',
      ],
    },
    {
      heading: 'How long data is kept',
      paragraphs: [
        'When you delete something in the app, it is hidden everywhere and its notes are erased. The rest of its record stays on the server, so that your other phones learn of the deletion, until you delete your account.',
        'Deleting your account removes all its records from the server’s database at once. Copies in the operator’s backups and logs last until those expire.',
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'You can correct your logbook in the app. In Settings you can export all your data, or delete your account and data. For anything else, write to the operator of the server.',
      ],
    },
  ],
};

const terms: LegalDocument = {
  path: '/terms',
  title: 'Terms of use',
  summary: 'Stintbook is free, and your logbook is yours. By using it you accept these terms.',
  sections: [
    {
      heading: 'Drive safely',
      paragraphs: [
        'Time laps only on closed circuits, and only where the organiser and your insurer allow timing. Mount the phone securely, and don’t operate it while driving.',
      ],
    },
    {
      heading: 'The figures are estimates',
      paragraphs: [
        'GPS lap times are not official timing. Wear projections only extend the measurements that you enter: they never replace inspecting your brakes, tires and fluids.',
      ],
    },
    {
      heading: 'Your content',
      paragraphs: [
        'You own what you put in Stintbook. You let the operator of the server store it, sync it to your phones and, if you turn it on, show your public page.',
        'Don’t use the public page to impersonate anyone or to publish anything unlawful, and don’t disrupt the service. The operator may take down a page or an account that does.',
      ],
    },
    {
      heading: 'No warranty',
      paragraphs: [
        'Stintbook is provided as it is, and the service may change or stop. Traces exist only on your phone, so export your data from time to time.',
        'As far as the law allows, the operator is not liable for loss, damage or injury that comes from using it. This doesn’t limit any right that the law gives you as a consumer.',
      ],
    },
    {
      heading: 'Leaving',
      paragraphs: ['You can delete your account in Settings at any time.'],
    },
  ],
};

const deletion: LegalDocument = {
  path: '/data-deletion',
  title: 'Delete your data',
  summary: 'You can delete your Stintbook account and everything in it. This can’t be undone.',
  sections: [
    {
      heading: 'In the app',
      paragraphs: [
        'Open Settings, choose “Delete account and data”, and confirm. This needs a connection. To keep a copy, choose “Export all data” first.',
      ],
    },
    {
      heading: 'Without the app',
      paragraphs: [
        'Write to the operator of the server from the e-mail address of the Google account that you signed in with, and ask for your account to be deleted.',
      ],
    },
    {
      heading: 'What is deleted',
      paragraphs: [
        'The server removes your account, your whole logbook and garage, your public page and every sign-in. The phone that you delete from erases its logbook, traces and kept videos.',
      ],
    },
    {
      heading: 'What remains',
      paragraphs: [
        'Your other phones are signed out, and keep their copy until you erase it or remove the app. Files that you exported stay where you put them. Copies in the operator’s backups and logs last until those expire.',
      ],
    },
  ],
};

/** The app and the server show this same text. */
export const LEGAL_DOCUMENTS = { privacy, terms, deletion };
