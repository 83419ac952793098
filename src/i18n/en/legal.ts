export const legal = {
  privacy: {
    title: 'Privacy policy',
    sections: {
      account: {
        title: 'What we keep',
        body: 'You can browse and save without an account, and then your saves stay on your phone. With an account we keep your email address, your profile, your maps and their photos and videos, your saves and visits, your likes, comments and follows, the links you forward and your purchases.',
      },
      location: {
        title: 'Your location',
        body: 'Your location is used to show nearby places and to work out travel times. It is rounded to about 100 metres before it leaves your phone, used for that one request, and never stored or sold. We remove location and other hidden details from the photos and videos you upload.',
      },
      visibility: {
        title: 'Who sees what',
        body: 'A map is private until you share or publish it. Anyone with its link can see a shared map, and everyone can see a published one. Your name, photo, bio and comments are public. Your email address, saves and visits are not; creators see totals only.',
      },
      assistant: {
        title: 'The assistant',
        body: 'We keep the text of questions to the assistant. A question about places near you is kept without your location and without any link to your account.',
      },
      thirdParties: {
        title: 'Other companies',
        body: 'Google draws the map, so it receives the area you are looking at, under its own privacy policy. Apple or Google handles payments. Booking links lead to other companies’ sites. Fondmap has no advertising and no tracking.',
      },
      control: {
        title: 'You are in control',
        body: 'In Profile you can export your data or delete your account at any time. Deleting hides everything at once and erases it within 30 days. Only store receipt numbers stay, without your name, so that a receipt cannot be used twice.',
      },
    },
  },
  terms: {
    title: 'Terms of use',
    sections: {
      content: {
        title: 'Your maps are yours',
        body: 'You own the notes, photos and videos you add. You let Fondmap store them and show them to the people you share or publish them to. Add only what you have the right to use.',
      },
      creators: {
        title: 'Publishing',
        body: 'Publish only places you have visited yourself, in your own words. A booking link may earn its creator a commission. Discounts are offered by the creator or the venue, not by Fondmap.',
      },
      conduct: {
        title: 'Be decent',
        body: 'Harassment, hate, sexual content, spam, illegal material and other people’s private details are not allowed. You can report or block anyone. We remove content and suspend accounts that break these rules.',
      },
      purchases: {
        title: 'Forward packs',
        body: 'Packs are sold and refunded by your app store, under its terms. A refund removes the pack’s unused forwards, and so does deleting your account.',
      },
      accuracy: {
        title: 'Check before you go',
        body: 'Notes are personal opinions, and places change. Travel times are estimates. Check opening hours, prices and safety for yourself.',
      },
    },
  },
  attributions: {
    title: 'Data and credits',
    sections: {
      openStreetMap: {
        title: 'OpenStreetMap',
        body: 'Place names and addresses in place search: © OpenStreetMap contributors, under the Open Database License.',
      },
      geoNames: {
        title: 'GeoNames',
        body: 'City and region names: GeoNames, under Creative Commons Attribution 4.0.',
      },
      twemoji: {
        title: 'Twemoji',
        body: 'Flags: © Twitter, Inc. and other contributors, under Creative Commons Attribution 4.0.',
      },
      googleMaps: {
        title: 'Google Maps',
        body: 'The map itself: © Google and its data providers.',
      },
      fonts: {
        title: 'Type and icons',
        body: 'Rubik and Frank Ruhl Libre, under the SIL Open Font License. Ionicons, under the MIT License.',
      },
    },
  },
} as const;
