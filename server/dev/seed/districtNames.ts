/**
 * Karnataka's districts. The English names are from the Government of India's Local Government Directory
 * (2022, Government Open Data License – India), with Ramanagara's 2025 renaming. The Kannada names are
 * model-compiled.
 */
export const DISTRICT_NAMES = [
  { name: 'Bagalkote', kannadaName: 'ಬಾಗಲಕೋಟೆ' },
  { name: 'Ballari', kannadaName: 'ಬಳ್ಳಾರಿ' },
  { name: 'Belagavi', kannadaName: 'ಬೆಳಗಾವಿ' },
  { name: 'Bengaluru Rural', kannadaName: 'ಬೆಂಗಳೂರು ಗ್ರಾಮಾಂತರ' },
  { name: 'Bengaluru Urban', kannadaName: 'ಬೆಂಗಳೂರು ನಗರ' },
  { name: 'Bidar', kannadaName: 'ಬೀದರ್' },
  { name: 'Chamarajanagara', kannadaName: 'ಚಾಮರಾಜನಗರ' },
  { name: 'Chikkaballapura', kannadaName: 'ಚಿಕ್ಕಬಳ್ಳಾಪುರ' },
  { name: 'Chikkamagaluru', kannadaName: 'ಚಿಕ್ಕಮಗಳೂರು' },
  { name: 'Chitradurga', kannadaName: 'ಚಿತ್ರದುರ್ಗ' },
  { name: 'Dakshina Kannada', kannadaName: 'ದಕ್ಷಿಣ ಕನ್ನಡ' },
  { name: 'Davangere', kannadaName: 'ದಾವಣಗೆರೆ' },
  { name: 'Dharwad', kannadaName: 'ಧಾರವಾಡ' },
  { name: 'Gadag', kannadaName: 'ಗದಗ' },
  { name: 'Hassan', kannadaName: 'ಹಾಸನ' },
  { name: 'Haveri', kannadaName: 'ಹಾವೇರಿ' },
  { name: 'Kalaburagi', kannadaName: 'ಕಲಬುರಗಿ' },
  { name: 'Kodagu', kannadaName: 'ಕೊಡಗು' },
  { name: 'Kolar', kannadaName: 'ಕೋಲಾರ' },
  { name: 'Koppal', kannadaName: 'ಕೊಪ್ಪಳ' },
  { name: 'Mandya', kannadaName: 'ಮಂಡ್ಯ' },
  { name: 'Mysuru', kannadaName: 'ಮೈಸೂರು' },
  { name: 'Raichur', kannadaName: 'ರಾಯಚೂರು' },
  { name: 'Bengaluru South', kannadaName: 'ಬೆಂಗಳೂರು ದಕ್ಷಿಣ' },
  { name: 'Shivamogga', kannadaName: 'ಶಿವಮೊಗ್ಗ' },
  { name: 'Tumakuru', kannadaName: 'ತುಮಕೂರು' },
  { name: 'Udupi', kannadaName: 'ಉಡುಪಿ' },
  { name: 'Uttara Kannada', kannadaName: 'ಉತ್ತರ ಕನ್ನಡ' },
  { name: 'Vijayanagar', kannadaName: 'ವಿಜಯನಗರ' },
  { name: 'Vijayapura', kannadaName: 'ವಿಜಯಪುರ' },
  { name: 'Yadgir', kannadaName: 'ಯಾದಗಿರಿ' },
];
