export const legal = {
  disclaimer: {
    title: 'Disclaimer',
    sections: {
      diary: {
        title: 'A diary, not medical advice',
        body: 'Halflight records the plan and the doses that you enter. It is not a medical device. It does not diagnose or treat anything, and it never recommends a compound, an amount or a schedule. Make those decisions with your clinician.',
      },
      estimates: {
        title: 'Estimates are not measurements',
        body: 'Levels come from a simple formula and a half-life. They are not blood levels. BMI and trend lines are models too. Do not use any of them to decide a dose.',
      },
      reminders: {
        title: 'Reminders can fail',
        body: 'A phone can delay or hide a notification, and a phone that is offline does not know what you logged elsewhere. If you are unsure whether you took a dose, ask your clinician or pharmacist before you take another.',
      },
      coach: {
        title: 'The AI Coach can be wrong',
        body: 'It describes patterns in your records and can make mistakes. Check its answers against the records that it cites.',
      },
      adults: {
        title: 'For adults',
        body: 'Halflight is for people aged 18 or older who use their medication lawfully. A compound in the list is not necessarily approved, safe or legal where you live.',
      },
      emergency: {
        title: 'If you feel unwell',
        body: 'Contact your clinician. If you may have taken too much, or in any emergency, call your local emergency number or poison center.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    sections: {
      records: {
        title: 'What is stored',
        body: 'What you enter is stored encrypted on your phone. It is also sent over an encrypted connection to the Halflight server, which keeps a copy so that your devices stay in sync. That copy is not end-to-end encrypted.',
      },
      account: {
        title: 'Your Google account',
        body: 'Halflight keeps only the account number that Google gives it. It does not store your name or email address.',
      },
      coach: {
        title: 'The AI Coach',
        body: 'Only after you agree, your questions and up to 200 records go to a model provider, without any account identifier. Notes are left out unless you include them. You can see what will be sent, and withdraw your consent in Settings.',
      },
      analytics: {
        title: 'Usage counts',
        body: 'These are off unless you turn them on. They count how often each screen is opened, with no identifier and nothing that you recorded.',
      },
      advertising: {
        title: 'No ads and no selling',
        body: 'Halflight has no ads or third-party trackers, and does not sell your data.',
      },
      control: {
        title: 'Export and deletion',
        body: 'You can export all your records or delete your account in Settings at any time. Deleting erases your records from the server and from this phone, and from your other devices when they next connect. Server backups keep them until those backups expire.',
      },
    },
  },
  terms: {
    title: 'Terms',
    sections: {
      use: {
        title: 'Using Halflight',
        body: 'You may use Halflight for your own records if you are 18 or older and use your medication lawfully. The disclaimer is part of these terms.',
      },
      records: {
        title: 'Your records are yours',
        body: 'You allow Halflight to store and process them only to provide the app to you. You are responsible for what you enter, and for checking it against your prescription.',
      },
      subscription: {
        title: 'Halflight Pro',
        body: 'Pro is billed by your app store and renews until you cancel it there. Deleting your account or the app does not cancel it. Refunds follow the store’s rules.',
      },
      availability: {
        title: 'Availability',
        body: 'Sync and the AI Coach can be interrupted. As far as the law allows, Halflight is provided as it is, without warranty. Your rights as a consumer are not affected.',
      },
      ending: {
        title: 'Ending',
        body: 'You can stop at any time by deleting your account. An account that is used to harm the service or other people can be closed.',
      },
    },
  },
} as const;
