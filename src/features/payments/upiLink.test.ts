import { buildUpiLink } from './upiLink';

it('keeps a payee’s name from adding a parameter, and states rupees with two decimals', () => {
  expect(buildUpiLink({ name: 'Rink & Road?am=1', upiId: 'rink@examplebank' }, 150_050)).toBe(
    'upi://pay?pa=rink@examplebank&pn=Rink%20%26%20Road%3Fam%3D1&am=1500.50&cu=INR',
  );
});
