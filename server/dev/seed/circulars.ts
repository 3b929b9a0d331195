import { expandBroadcasts } from '../../src/features/broadcasts/expansion.js';
import { newCircularSchema } from '../../src/features/circulars/schemas.js';
import { publishCircular } from '../../src/features/circulars/service.js';
import { uploadAttachment } from '../../src/features/files/attachments.js';
import type { SeededAssociation } from './association.js';
import { getRequiredValue, type SeedContext } from './context.js';
import { buildSamplePdf } from './samplePdf.js';

type CircularSample = {
  title: string;
  publishedDaysAgo: number;
  circularType?: 'announcement';
  district?: string;
  event?: string;
  paragraphs: string[];
  pdf?: { name: string; lines: string[] };
  link?: string;
};

const CIRCULARS: CircularSample[] = [
  {
    title: 'How age groups are counted',
    publishedDaysAgo: 34,
    paragraphs: [
      'A skater’s age is counted in completed years on 1 January of the year in which the event starts. A birthday later in the year does not change the age group.',
      'Every category in Rollbook shows the dates of birth that it accepts. If a date of birth is wrong, correct it in the skater’s profile before you enter.',
    ],
    link: 'https://example.org/age-groups',
  },
  {
    title: 'ಜಿಲ್ಲಾ ಮಟ್ಟದ ಆಯ್ಕೆ ಸ್ಪರ್ಧೆಗೆ ಸೂಚನೆಗಳು',
    publishedDaysAgo: 9,
    district: 'Mysuru',
    paragraphs: [
      'ಮೈಸೂರು ಜಿಲ್ಲೆಯ ಎಲ್ಲಾ ಕ್ಲಬ್‌ಗಳು ಮತ್ತು ಪೋಷಕರ ಗಮನಕ್ಕೆ,',
      'ಜಿಲ್ಲಾ ಮಟ್ಟದ ಆಯ್ಕೆ ಸ್ಪರ್ಧೆಯು ಜೆ.ಪಿ. ನಗರ ಕ್ರೀಡಾ ಸಂಕೀರ್ಣದಲ್ಲಿ ನಡೆಯಲಿದೆ. ಸ್ಕೇಟರ್‌ಗಳು ಬೆಳಿಗ್ಗೆ 6:30ಕ್ಕೆ ತಮ್ಮ ಕ್ಲಬ್‌ನೊಂದಿಗೆ ಹಾಜರಾಗಬೇಕು. ತಡವಾಗಿ ಬಂದವರಿಗೆ ಮೊದಲ ಸುತ್ತಿನಲ್ಲಿ ಅವಕಾಶ ಇರುವುದಿಲ್ಲ.',
      'ಇವುಗಳನ್ನು ತಪ್ಪದೆ ತನ್ನಿ:\n1. ಹುಟ್ಟಿದ ದಿನಾಂಕದ ಮೂಲ ದಾಖಲೆ\n2. ಹೆಲ್ಮೆಟ್ ಮತ್ತು ಮೊಣಕಾಲು ಕವಚ\n3. ಕುಡಿಯುವ ನೀರು ಮತ್ತು ಲಘು ಉಪಾಹಾರ',
      'ಪ್ರತಿ ವಿಭಾಗದ ಮೊದಲ ಮೂವರು ರಾಜ್ಯ ಮಟ್ಟದಲ್ಲಿ ಜಿಲ್ಲೆಯನ್ನು ಪ್ರತಿನಿಧಿಸುತ್ತಾರೆ.',
      'ಜಿಲ್ಲಾ ಕಾರ್ಯದರ್ಶಿ',
    ],
  },
  {
    title: 'University Rink closed for resurfacing',
    publishedDaysAgo: 6,
    circularType: 'announcement',
    district: 'Mysuru',
    paragraphs: [
      'The University Rink is closed this week while the banked track is resurfaced. Morning practice moves to JP Nagar Sports Complex at the usual times.',
    ],
  },
  {
    title: 'Parking and gates on race day',
    publishedDaysAgo: 3,
    circularType: 'announcement',
    event: 'Mysuru District Trials',
    paragraphs: [
      'Use the east gate, which opens at 6:00 am. Park on the school ground opposite; the road beside the rink must stay clear for the ambulance.',
    ],
  },
  {
    title: 'Helmet and wheel rules for this season',
    publishedDaysAgo: 2,
    paragraphs: [
      'To all clubs, coaches and parents,',
      'The technical committee has revised the equipment rules. They apply to every district and state event from the State Speed Championship onwards. Please go through them with your skaters before the next practice.',
      '1. Helmets\nA hard-shell helmet is compulsory in speed, freestyle and inline hockey, in warm-up as well as in races. It must fit without a cap underneath and stay fastened until the skater has left the rink. A cracked helmet, or one with a pointed tail, will not be allowed.',
      '2. Wheels\nUp to 9 years: 84 mm or smaller.\n10 and 11 years: 90 mm or smaller.\n12 to 14 years: 100 mm or smaller.\n15 years and above: 110 mm on the rink and 125 mm on the road.',
      '3. Guards\nSkaters up to 9 years must wear wrist, knee and elbow guards. We recommend wrist guards for everyone else. Watches, chains and other jewellery must be removed or taped.',
      '4. Inspection\nReferees check equipment in the call area before the first round and may check it again before any final. A skater who fails the check has until their heat is called to change equipment. No heat will be held back, so carry a spare set of wheels.',
      '5. Protests\nOnly the club’s coach may lodge a protest, in writing, within 15 minutes of the result. Parents may not enter the call area or approach the referees during an event.',
      'Clubs that need helmets on loan should write to their district official at least a week before the event. The checklist that the referees use is attached.',
      'General Secretary',
    ],
    pdf: {
      name: 'Equipment checklist.pdf',
      lines: [
        'Equipment checklist',
        '1. Hard-shell helmet, fastened and without cracks',
        '2. Wheels within the limit of the age group',
        '3. Wrist, knee and elbow guards up to 9 years',
      ],
    },
  },
];

export async function seedCirculars(
  context: SeedContext,
  { stateAdmin, districtOfficial, districtIdsByName }: SeededAssociation,
  eventIdsByTitle: Map<string, string>,
): Promise<void> {
  for (const { publishedDaysAgo, district, event, paragraphs, pdf, link, ...fields } of CIRCULARS) {
    context.setDaysAgo(publishedDaysAgo);
    const author = district ? districtOfficial : stateAdmin;
    const file = pdf && (await uploadAttachment(context, author, pdf.name, buildSamplePdf(pdf.lines)));
    const newCircular = newCircularSchema.parse({
      ...fields,
      body: paragraphs.join('\n\n'),
      level: district ? 'district' : 'state',
      districtId: district && getRequiredValue(districtIdsByName, district),
      eventId: event && getRequiredValue(eventIdsByTitle, event),
      attachments: [file?.source, link].filter(Boolean),
    });

    await publishCircular(context, author, newCircular);
    await expandBroadcasts(context);
  }
}
