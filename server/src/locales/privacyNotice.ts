import type { Settings } from '../dependencies.js';
import { type Language, type Localized, renderTemplate } from './language.js';

type PrivacyNotice = { summary: string; sections: { heading: string; paragraphs: string[] }[] };

const PRIVACY_NOTICE: Localized<PrivacyNotice> = {
  en: {
    summary:
      '{associationName} uses Rollbook to keep its register of skaters and to run its events. Rollbook shows no advertisements and does not sell your details.',
    sections: [
      {
        heading: 'What we keep',
        paragraphs: [
          'About you: your name, your mobile number or e-mail address, any number that you give for staff to call, your roles, language and notification choices, and a token that lets us send notifications to your phone.',
          'About each skater: name, date of birth, gender, disciplines, district, club and registration number. A photo, an RSFI ID and an ID number are optional. The ID number is stored encrypted. We also keep each earlier name, date of birth and gender, with who changed it and when, and whether an official has seen proof of age.',
          'About events: entries, the club’s decisions and reasons, chest numbers, check-in times, payments, refunds and the notifications we sent you. If you give a UPI ID for a refund, the event’s organizers see it, and it is deleted once the refund is made. Rollbook never sees your card, UPI or bank sign-in details.',
          'About a fee that you pay by UPI: its 12-digit reference, the amount, that you paid it, and the organizer’s decision and reason. The event’s organizers see these with your name and contact details, and the staff who can read the entry see them with it. An organizer’s bank statement is compared with the references and is not kept.',
        ],
      },
      {
        heading: 'Why we keep it',
        paragraphs: [
          'To sign you in, check membership and age groups, take entries and fees, return refunds, and tell you about decisions, events and circulars.',
        ],
      },
      {
        heading: 'Children',
        paragraphs: [
          'A skater under 18 is added by a parent or guardian, and we record when they gave consent. They can correct or delete the child’s profile in the app. Once the age is verified, only an official can correct the name, date of birth or gender.',
          'A club or the association can also add a member from its own records, after declaring that it holds the guardian’s consent. We then keep the earlier registration number, the parent’s name and contact, and the number of wrong dates given. Nothing is sent to that contact. Whoever signs in with it sees only the club and the skater’s initials, until they give the date of birth. The parent’s name and contact are erased when the skater is claimed or deleted, or when the account with that contact is deleted. Ask the club to delete a skater whom you have not claimed.',
        ],
      },
      {
        heading: 'Who can see it',
        paragraphs: [
          'A skater’s profile and photo, and your name and contact details, are visible to the administrators of the skater’s club, the officials of that club’s district or of a district whose event the skater entered, and state administrators. A former club sees only its own entries. Other families see none of this.',
          'Club and district staff see only the last 4 characters of an ID number. A state administrator can ask to see all of it, and each request is recorded.',
        ],
      },
      {
        heading: 'Services we use',
        paragraphs: [
          'The SMS or e-mail service gets your mobile number or e-mail address and your sign-in code. If notifications cannot reach your phone, the e-mail service also gets those about your skaters, entries and payments. The notification service gets your phone’s token and the text of each notification, which can name a skater. The payment service gets an order number and the amount.',
          'If the app crashes, a report goes to Google’s Firebase Crashlytics. It holds the phone’s model, an installation ID and the error, without names or contact details.',
        ],
      },
      {
        heading: 'On your phone',
        paragraphs: [
          'The app saves your events, entries, skaters, circulars and notifications so that they open without a signal. ID numbers are never saved there. Signing out clears this copy.',
          'An official who runs an event’s check-in has its entry list on their phone (name, club, chest number, categories and status only), which the app deletes when it next runs after the event or their role has ended.',
        ],
      },
      {
        heading: 'Deleting your details',
        paragraphs: [
          'We keep your details until you delete your account, which you can do in Profile. Deleting one skater erases their photo and ID number and hides the profile. Their name, date of birth and gender stay with their entry history.',
          'Deleting your account removes your name and contact details, and your skaters’ names, dates of birth, genders, photos, ID numbers, RSFI IDs and registration numbers, earlier ones included. Entries, payments and refunds stay with their references but without names. The association’s backups hold a copy until they are replaced.',
        ],
      },
      {
        heading: 'Questions and complaints',
        paragraphs: ['To ask for a copy of your details or to complain, contact {supportContact}.'],
      },
    ],
  },
  kn: {
    summary:
      '{associationName} ಸ್ಕೇಟರ್‌ಗಳ ದಾಖಲೆ ಇಡಲು ಮತ್ತು ಸ್ಪರ್ಧೆಗಳನ್ನು ನಡೆಸಲು Rollbook ಬಳಸುತ್ತದೆ. Rollbook ಜಾಹೀರಾತು ತೋರಿಸುವುದಿಲ್ಲ, ನಿಮ್ಮ ವಿವರಗಳನ್ನು ಮಾರುವುದಿಲ್ಲ.',
    sections: [
      {
        heading: 'ನಾವು ಇಟ್ಟುಕೊಳ್ಳುವ ವಿವರಗಳು',
        paragraphs: [
          'ನಿಮ್ಮ ಬಗ್ಗೆ: ಹೆಸರು, ಮೊಬೈಲ್ ಸಂಖ್ಯೆ ಅಥವಾ ಇ-ಮೇಲ್ ವಿಳಾಸ, ಸಿಬ್ಬಂದಿ ಕರೆ ಮಾಡಲು ನೀವು ನೀಡಿದ ಸಂಖ್ಯೆ, ಪಾತ್ರಗಳು, ಭಾಷೆ ಮತ್ತು ಅಧಿಸೂಚನೆಯ ಆಯ್ಕೆಗಳು, ಹಾಗೂ ನಿಮ್ಮ ಫೋನ್‌ಗೆ ಅಧಿಸೂಚನೆ ಕಳುಹಿಸಲು ಬೇಕಾದ ಟೋಕನ್.',
          'ಪ್ರತಿ ಸ್ಕೇಟರ್ ಬಗ್ಗೆ: ಹೆಸರು, ಹುಟ್ಟಿದ ದಿನಾಂಕ, ಲಿಂಗ, ಪ್ರಕಾರಗಳು, ಜಿಲ್ಲೆ, ಕ್ಲಬ್ ಮತ್ತು ಸಂಸ್ಥೆ ನೀಡುವ RB ಸಂಖ್ಯೆ. ಫೋಟೋ, RSFI ID ಮತ್ತು ಗುರುತಿನ ಚೀಟಿ ಸಂಖ್ಯೆ ಕಡ್ಡಾಯವಲ್ಲ. ಗುರುತಿನ ಚೀಟಿ ಸಂಖ್ಯೆಯನ್ನು ಎನ್‌ಕ್ರಿಪ್ಟ್ ಮಾಡಿ ಇಡಲಾಗುತ್ತದೆ. ಹಿಂದಿನ ಹೆಸರು, ಹುಟ್ಟಿದ ದಿನಾಂಕ ಮತ್ತು ಲಿಂಗ, ಅವನ್ನು ಯಾರು ಯಾವಾಗ ಬದಲಿಸಿದರು, ಹಾಗೂ ಅಧಿಕಾರಿ ವಯಸ್ಸಿನ ಪುರಾವೆ ನೋಡಿದ್ದಾರೆಯೇ ಎಂಬುದನ್ನೂ ಇಡುತ್ತೇವೆ.',
          'ಸ್ಪರ್ಧೆಗಳ ಬಗ್ಗೆ: ನೋಂದಣಿಗಳು, ಕ್ಲಬ್‌ನ ನಿರ್ಧಾರಗಳು ಮತ್ತು ಕಾರಣಗಳು, ಚೆಸ್ಟ್ ಸಂಖ್ಯೆಗಳು, ಹಾಜರಾತಿಯ ಸಮಯ, ಪಾವತಿಗಳು, ಮರುಪಾವತಿಗಳು ಹಾಗೂ ನಿಮಗೆ ಕಳುಹಿಸಿದ ಅಧಿಸೂಚನೆಗಳು. ಮರುಪಾವತಿಗೆ ನೀವು UPI ID ನೀಡಿದರೆ ಅದು ಸ್ಪರ್ಧೆಯ ಆಯೋಜಕರಿಗೆ ಕಾಣಿಸುತ್ತದೆ, ಮರುಪಾವತಿಯಾದ ನಂತರ ಅದನ್ನು ಅಳಿಸಲಾಗುತ್ತದೆ. ನಿಮ್ಮ ಕಾರ್ಡ್, UPI ಅಥವಾ ಬ್ಯಾಂಕ್ ಸೈನ್ ಇನ್ ವಿವರಗಳು Rollbook ಗೆ ಎಂದಿಗೂ ತಲುಪುವುದಿಲ್ಲ.',
          'ನೀವು UPI ಮೂಲಕ ಪಾವತಿಸುವ ಶುಲ್ಕದ ಬಗ್ಗೆ: ಅದರ 12 ಅಂಕಿಯ ಉಲ್ಲೇಖ ಸಂಖ್ಯೆ, ಮೊತ್ತ, ಪಾವತಿಸಿದವರು ನೀವೇ ಎಂಬುದು, ಹಾಗೂ ಆಯೋಜಕರ ನಿರ್ಧಾರ ಮತ್ತು ಕಾರಣ. ಸ್ಪರ್ಧೆಯ ಆಯೋಜಕರು ಇವನ್ನು ನಿಮ್ಮ ಹೆಸರು ಮತ್ತು ಸಂಪರ್ಕ ವಿವರಗಳೊಂದಿಗೆ ನೋಡುತ್ತಾರೆ; ನೋಂದಣಿಯನ್ನು ನೋಡಬಲ್ಲ ಸಿಬ್ಬಂದಿಗೆ ಇವು ಅದರೊಂದಿಗೆ ಕಾಣುತ್ತವೆ. ಆಯೋಜಕರ ಬ್ಯಾಂಕ್ ಸ್ಟೇಟ್‌ಮೆಂಟ್ ಅನ್ನು ಉಲ್ಲೇಖ ಸಂಖ್ಯೆಗಳೊಂದಿಗೆ ಹೋಲಿಸಲಾಗುತ್ತದೆ, ಇಟ್ಟುಕೊಳ್ಳುವುದಿಲ್ಲ.',
        ],
      },
      {
        heading: 'ಏಕೆ ಇಟ್ಟುಕೊಳ್ಳುತ್ತೇವೆ',
        paragraphs: [
          'ನೀವು ಸೈನ್ ಇನ್ ಆಗಲು, ಸದಸ್ಯತ್ವ ಮತ್ತು ವಯೋಮಾನ ಪರಿಶೀಲಿಸಲು, ನೋಂದಣಿ ಮತ್ತು ಶುಲ್ಕ ಪಡೆಯಲು, ಮರುಪಾವತಿ ಮಾಡಲು, ಹಾಗೂ ನಿರ್ಧಾರಗಳು, ಸ್ಪರ್ಧೆಗಳು ಮತ್ತು ಸುತ್ತೋಲೆಗಳ ಬಗ್ಗೆ ತಿಳಿಸಲು.',
        ],
      },
      {
        heading: 'ಮಕ್ಕಳು',
        paragraphs: [
          '18 ವರ್ಷದೊಳಗಿನ ಸ್ಕೇಟರ್‌ಗಳನ್ನು ಪೋಷಕರು ಸೇರಿಸುತ್ತಾರೆ. ಅವರು ಒಪ್ಪಿಗೆ ನೀಡಿದ ಸಮಯವನ್ನು ನಾವು ದಾಖಲಿಸುತ್ತೇವೆ. ಪೋಷಕರು ಮಗುವಿನ ಪ್ರೊಫೈಲ್ ಅನ್ನು ಆ್ಯಪ್‌ನಲ್ಲಿ ತಿದ್ದಬಹುದು ಅಥವಾ ಅಳಿಸಬಹುದು. ವಯಸ್ಸು ಪರಿಶೀಲನೆಯ ನಂತರ ಹೆಸರು, ಹುಟ್ಟಿದ ದಿನಾಂಕ ಅಥವಾ ಲಿಂಗವನ್ನು ಅಧಿಕಾರಿ ಮಾತ್ರ ತಿದ್ದಬಹುದು.',
          'ಪೋಷಕರ ಒಪ್ಪಿಗೆ ತಮ್ಮ ಬಳಿ ಇದೆ ಎಂದು ಘೋಷಿಸಿ, ಕ್ಲಬ್ ಅಥವಾ ಸಂಸ್ಥೆ ತನ್ನ ದಾಖಲೆಗಳಿಂದಲೂ ಸದಸ್ಯರನ್ನು ಸೇರಿಸಬಹುದು. ಆಗ ಹಳೆಯ ಸದಸ್ಯತ್ವ ಸಂಖ್ಯೆ, ಪೋಷಕರ ಹೆಸರು ಮತ್ತು ಸಂಪರ್ಕ ಹಾಗೂ ತಪ್ಪಾಗಿ ನೀಡಿದ ದಿನಾಂಕಗಳ ಎಣಿಕೆಯನ್ನು ಇಟ್ಟುಕೊಳ್ಳುತ್ತೇವೆ. ಆ ಸಂಪರ್ಕಕ್ಕೆ ಏನನ್ನೂ ಕಳುಹಿಸುವುದಿಲ್ಲ. ಅದರಿಂದ ಸೈನ್ ಇನ್ ಆದವರಿಗೆ, ಹುಟ್ಟಿದ ದಿನಾಂಕ ನೀಡುವವರೆಗೆ, ಕ್ಲಬ್ ಮತ್ತು ಸ್ಕೇಟರ್ ಹೆಸರಿನ ಮೊದಲ ಅಕ್ಷರಗಳು ಮಾತ್ರ ಕಾಣುತ್ತವೆ. ಸ್ಕೇಟರ್ ಅನ್ನು ಖಾತೆಗೆ ಸೇರಿಸಿದಾಗ ಅಥವಾ ಅಳಿಸಿದಾಗ, ಅಥವಾ ಆ ಸಂಪರ್ಕದ ಖಾತೆಯನ್ನು ಅಳಿಸಿದಾಗ ಪೋಷಕರ ಹೆಸರು ಮತ್ತು ಸಂಪರ್ಕ ಅಳಿಸಿಹೋಗುತ್ತವೆ. ನೀವು ಖಾತೆಗೆ ಸೇರಿಸದ ಸ್ಕೇಟರ್ ಅನ್ನು ಅಳಿಸಲು ಕ್ಲಬ್ ಅನ್ನು ಕೇಳಿ.',
        ],
      },
      {
        heading: 'ಯಾರು ನೋಡಬಹುದು',
        paragraphs: [
          'ಸ್ಕೇಟರ್ ಪ್ರೊಫೈಲ್, ಫೋಟೋ ಹಾಗೂ ನಿಮ್ಮ ಹೆಸರು ಮತ್ತು ಸಂಪರ್ಕ ವಿವರಗಳನ್ನು ಆ ಸ್ಕೇಟರ್ ಇರುವ ಕ್ಲಬ್‌ನ ನಿರ್ವಾಹಕರು, ಆ ಕ್ಲಬ್ ಇರುವ ಜಿಲ್ಲೆಯ ಅಥವಾ ಸ್ಕೇಟರ್ ನೋಂದಾಯಿಸಿದ ಸ್ಪರ್ಧೆಯ ಜಿಲ್ಲೆಯ ಅಧಿಕಾರಿಗಳು ಮತ್ತು ರಾಜ್ಯ ನಿರ್ವಾಹಕರು ನೋಡಬಹುದು. ಹಿಂದಿನ ಕ್ಲಬ್‌ಗೆ ತನ್ನ ನೋಂದಣಿಗಳು ಮಾತ್ರ ಕಾಣುತ್ತವೆ. ಬೇರೆ ಕುಟುಂಬಗಳಿಗೆ ಇವು ಯಾವುವೂ ಕಾಣುವುದಿಲ್ಲ.',
          'ಕ್ಲಬ್ ಮತ್ತು ಜಿಲ್ಲಾ ಸಿಬ್ಬಂದಿಗೆ ಗುರುತಿನ ಚೀಟಿ ಸಂಖ್ಯೆಯ ಕೊನೆಯ 4 ಅಕ್ಷರಗಳು ಮಾತ್ರ ಕಾಣುತ್ತವೆ. ರಾಜ್ಯ ನಿರ್ವಾಹಕರು ಪೂರ್ಣ ಸಂಖ್ಯೆಯನ್ನು ಕೇಳಿ ನೋಡಬಹುದು; ಅಂತಹ ಪ್ರತಿ ವಿನಂತಿಯೂ ದಾಖಲಾಗುತ್ತದೆ.',
        ],
      },
      {
        heading: 'ನಾವು ಬಳಸುವ ಸೇವೆಗಳು',
        paragraphs: [
          'SMS ಅಥವಾ ಇ-ಮೇಲ್ ಸೇವೆಗೆ ನಿಮ್ಮ ಮೊಬೈಲ್ ಸಂಖ್ಯೆ ಅಥವಾ ಇ-ಮೇಲ್ ವಿಳಾಸ ಮತ್ತು ಸೈನ್ ಇನ್ ಕೋಡ್ ಹೋಗುತ್ತದೆ. ಅಧಿಸೂಚನೆಗಳು ನಿಮ್ಮ ಫೋನ್‌ಗೆ ತಲುಪದಿದ್ದರೆ, ಸ್ಕೇಟರ್, ನೋಂದಣಿ ಮತ್ತು ಪಾವತಿಯ ಅಧಿಸೂಚನೆಗಳೂ ಇ-ಮೇಲ್ ಸೇವೆಗೆ ಹೋಗುತ್ತವೆ. ಅಧಿಸೂಚನೆ ಸೇವೆಗೆ ನಿಮ್ಮ ಫೋನ್‌ನ ಟೋಕನ್ ಮತ್ತು ಅಧಿಸೂಚನೆಯ ಪಠ್ಯ ಹೋಗುತ್ತದೆ; ಅದರಲ್ಲಿ ಸ್ಕೇಟರ್ ಹೆಸರು ಇರಬಹುದು. ಪಾವತಿ ಸೇವೆಗೆ ಆರ್ಡರ್ ಸಂಖ್ಯೆ ಮತ್ತು ಮೊತ್ತ ಹೋಗುತ್ತದೆ.',
          'ಆ್ಯಪ್ ಕ್ರ್ಯಾಶ್ ಆದರೆ Google ನ Firebase Crashlytics ಗೆ ವರದಿ ಹೋಗುತ್ತದೆ. ಅದರಲ್ಲಿ ಫೋನ್ ಮಾದರಿ, ಇನ್‌ಸ್ಟಾಲೇಶನ್ ಗುರುತು ಮತ್ತು ದೋಷದ ವಿವರ ಇರುತ್ತದೆ; ಹೆಸರು ಅಥವಾ ಸಂಪರ್ಕ ವಿವರ ಇರುವುದಿಲ್ಲ.',
        ],
      },
      {
        heading: 'ನಿಮ್ಮ ಫೋನ್‌ನಲ್ಲಿ',
        paragraphs: [
          'ಸಿಗ್ನಲ್ ಇಲ್ಲದಿದ್ದರೂ ತೆರೆಯುವಂತೆ ನಿಮ್ಮ ಸ್ಪರ್ಧೆಗಳು, ನೋಂದಣಿಗಳು, ಸ್ಕೇಟರ್‌ಗಳು, ಸುತ್ತೋಲೆಗಳು ಮತ್ತು ಅಧಿಸೂಚನೆಗಳನ್ನು ಆ್ಯಪ್ ಉಳಿಸಿಕೊಳ್ಳುತ್ತದೆ. ಗುರುತಿನ ಚೀಟಿ ಸಂಖ್ಯೆಗಳನ್ನು ಅಲ್ಲಿ ಎಂದಿಗೂ ಉಳಿಸುವುದಿಲ್ಲ. ಸೈನ್ ಔಟ್ ಮಾಡಿದರೆ ಈ ಪ್ರತಿ ಅಳಿಸಿಹೋಗುತ್ತದೆ.',
          'ಸ್ಪರ್ಧೆಯ ಹಾಜರಾತಿ ನಡೆಸುವ ಅಧಿಕಾರಿಯ ಫೋನ್‌ನಲ್ಲಿ ಅದರ ನೋಂದಣಿ ಪಟ್ಟಿ (ಹೆಸರು, ಕ್ಲಬ್, ಚೆಸ್ಟ್ ಸಂಖ್ಯೆ, ವಿಭಾಗಗಳು ಮತ್ತು ಸ್ಥಿತಿ ಮಾತ್ರ) ಇರುತ್ತದೆ; ಸ್ಪರ್ಧೆ ಅಥವಾ ಅವರ ಪಾತ್ರ ಮುಗಿದ ನಂತರ ಆ್ಯಪ್ ತೆರೆದಾಗ ಅದು ಅಳಿಸಿಹೋಗುತ್ತದೆ.',
        ],
      },
      {
        heading: 'ನಿಮ್ಮ ವಿವರಗಳನ್ನು ಅಳಿಸುವುದು',
        paragraphs: [
          'ನೀವು ಖಾತೆಯನ್ನು ಅಳಿಸುವವರೆಗೆ ನಿಮ್ಮ ವಿವರಗಳನ್ನು ಇಟ್ಟುಕೊಳ್ಳುತ್ತೇವೆ. ಖಾತೆಯನ್ನು ಪ್ರೊಫೈಲ್‌ನಲ್ಲಿ ಅಳಿಸಬಹುದು. ನೀವು ಒಂದು ಸ್ಕೇಟರ್ ಪ್ರೊಫೈಲ್ ಅಳಿಸಿದರೆ ಅದು ಮರೆಯಾಗುತ್ತದೆ, ಫೋಟೋ ಮತ್ತು ಗುರುತಿನ ಚೀಟಿ ಸಂಖ್ಯೆ ಅಳಿಸಿಹೋಗುತ್ತವೆ. ಅವರ ಹೆಸರು, ಹುಟ್ಟಿದ ದಿನಾಂಕ ಮತ್ತು ಲಿಂಗ ನೋಂದಣಿಗಳ ಇತಿಹಾಸದೊಂದಿಗೆ ಉಳಿಯುತ್ತವೆ.',
          'ಖಾತೆಯನ್ನು ಅಳಿಸಿದರೆ ನಿಮ್ಮ ಹೆಸರು ಮತ್ತು ಸಂಪರ್ಕ ವಿವರಗಳು ಹಾಗೂ ನಿಮ್ಮ ಸ್ಕೇಟರ್‌ಗಳ ಹೆಸರು, ಹುಟ್ಟಿದ ದಿನಾಂಕ, ಲಿಂಗ, ಫೋಟೋ, ಗುರುತಿನ ಚೀಟಿ ಸಂಖ್ಯೆ, RSFI ID ಮತ್ತು RB ಸಂಖ್ಯೆ (ಹಿಂದಿನವೂ ಸೇರಿ) ಅಳಿಸಿಹೋಗುತ್ತವೆ. ನೋಂದಣಿಗಳು, ಪಾವತಿಗಳು ಮತ್ತು ಮರುಪಾವತಿಗಳು ಉಲ್ಲೇಖ ಸಂಖ್ಯೆಗಳೊಂದಿಗೆ, ಆದರೆ ಹೆಸರಿಲ್ಲದೆ ಉಳಿಯುತ್ತವೆ. ಸಂಸ್ಥೆಯ ಬ್ಯಾಕಪ್‌ಗಳು ಬದಲಾಗುವವರೆಗೆ ಅವುಗಳಲ್ಲಿ ಒಂದು ಪ್ರತಿ ಇರುತ್ತದೆ.',
        ],
      },
      {
        heading: 'ಪ್ರಶ್ನೆಗಳು ಮತ್ತು ದೂರುಗಳು',
        paragraphs: ['ನಿಮ್ಮ ವಿವರಗಳ ಪ್ರತಿ ಪಡೆಯಲು ಅಥವಾ ದೂರು ನೀಡಲು ಸಂಪರ್ಕಿಸಿ: {supportContact}'],
      },
    ],
  },
};

export function renderPrivacyNotice(
  language: Language,
  { associationName, supportContact }: Settings,
): PrivacyNotice {
  const renderText = (template: string): string =>
    renderTemplate(template, { associationName, supportContact });
  const { summary, sections } = PRIVACY_NOTICE[language];
  return {
    summary: renderText(summary),
    sections: sections.map(({ heading, paragraphs }) => ({
      heading,
      paragraphs: paragraphs.map(renderText),
    })),
  };
}
