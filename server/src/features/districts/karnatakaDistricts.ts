/**
 * The English names are from the Government of India's Local Government Directory (2022, Government Open Data
 * License – India), with Ramanagara's 2025 renaming. The Kannada names and the aliases, which are former names and
 * other spellings, are model-compiled.
 */
export const KARNATAKA_DISTRICTS: { name: string; kannadaName: string; aliases: string[] }[] = [
  { name: 'Bagalkote', kannadaName: 'ಬಾಗಲಕೋಟೆ', aliases: ['Bagalkot'] },
  { name: 'Ballari', kannadaName: 'ಬಳ್ಳಾರಿ', aliases: ['Bellary'] },
  { name: 'Belagavi', kannadaName: 'ಬೆಳಗಾವಿ', aliases: ['Belgaum'] },
  { name: 'Bengaluru Rural', kannadaName: 'ಬೆಂಗಳೂರು ಗ್ರಾಮಾಂತರ', aliases: ['Bangalore Rural'] },
  { name: 'Bengaluru South', kannadaName: 'ಬೆಂಗಳೂರು ದಕ್ಷಿಣ', aliases: ['Ramanagara', 'ರಾಮನಗರ'] },
  { name: 'Bengaluru Urban', kannadaName: 'ಬೆಂಗಳೂರು ನಗರ', aliases: ['Bangalore Urban'] },
  { name: 'Bidar', kannadaName: 'ಬೀದರ್', aliases: [] },
  { name: 'Chamarajanagara', kannadaName: 'ಚಾಮರಾಜನಗರ', aliases: ['Chamarajanagar'] },
  { name: 'Chikkaballapura', kannadaName: 'ಚಿಕ್ಕಬಳ್ಳಾಪುರ', aliases: ['Chikkaballapur'] },
  { name: 'Chikkamagaluru', kannadaName: 'ಚಿಕ್ಕಮಗಳೂರು', aliases: ['Chikmagalur'] },
  { name: 'Chitradurga', kannadaName: 'ಚಿತ್ರದುರ್ಗ', aliases: [] },
  { name: 'Dakshina Kannada', kannadaName: 'ದಕ್ಷಿಣ ಕನ್ನಡ', aliases: ['ದಕ್ಷಿಣಕನ್ನಡ'] },
  { name: 'Davangere', kannadaName: 'ದಾವಣಗೆರೆ', aliases: ['Davanagere'] },
  { name: 'Dharwad', kannadaName: 'ಧಾರವಾಡ', aliases: [] },
  { name: 'Gadag', kannadaName: 'ಗದಗ', aliases: [] },
  { name: 'Hassan', kannadaName: 'ಹಾಸನ', aliases: [] },
  { name: 'Haveri', kannadaName: 'ಹಾವೇರಿ', aliases: [] },
  { name: 'Kalaburagi', kannadaName: 'ಕಲಬುರಗಿ', aliases: ['Gulbarga', 'ಕಲ್ಬುರ್ಗಿ'] },
  { name: 'Kodagu', kannadaName: 'ಕೊಡಗು', aliases: ['Coorg'] },
  { name: 'Kolar', kannadaName: 'ಕೋಲಾರ', aliases: [] },
  { name: 'Koppal', kannadaName: 'ಕೊಪ್ಪಳ', aliases: [] },
  { name: 'Mandya', kannadaName: 'ಮಂಡ್ಯ', aliases: [] },
  { name: 'Mysuru', kannadaName: 'ಮೈಸೂರು', aliases: ['Mysore'] },
  { name: 'Raichur', kannadaName: 'ರಾಯಚೂರು', aliases: [] },
  { name: 'Shivamogga', kannadaName: 'ಶಿವಮೊಗ್ಗ', aliases: ['Shimoga'] },
  { name: 'Tumakuru', kannadaName: 'ತುಮಕೂರು', aliases: ['Tumkur'] },
  { name: 'Udupi', kannadaName: 'ಉಡುಪಿ', aliases: [] },
  { name: 'Uttara Kannada', kannadaName: 'ಉತ್ತರ ಕನ್ನಡ', aliases: ['ಉತ್ತರಕನ್ನಡ'] },
  { name: 'Vijayanagar', kannadaName: 'ವಿಜಯನಗರ', aliases: ['Vijayanagara'] },
  { name: 'Vijayapura', kannadaName: 'ವಿಜಯಪುರ', aliases: ['Bijapur'] },
  { name: 'Yadgir', kannadaName: 'ಯಾದಗಿರಿ', aliases: [] },
];
