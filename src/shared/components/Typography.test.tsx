import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ActionBar } from './ActionBar';
import { Typography } from './Typography';

it.each([
  ['Ananya Rao', 1, 26],
  ['Venkatanarasimharaju Rao', 1, 21],
  ['State Championship', 2, 23],
])('sets the title %s at font scale %i in size %i on a 320-point screen', (text, fontScale, fontSize) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 320, height: 640, scale: 2, fontScale });

  render(<Typography variant="title">{text}</Typography>);

  expect(screen.getByText(text)).toHaveStyle({ fontSize });
});

it('limits the growth of text in an action bar', () => {
  render(<ActionBar hint="Registration closed">{null}</ActionBar>);

  expect(screen.getByText('Registration closed')).toHaveProp('maxFontSizeMultiplier', 1.4);
});
