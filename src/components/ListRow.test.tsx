import { screen } from '@testing-library/react-native';

import { renderComponent } from '@test/renderComponent';
import { setWindowDimensions } from '@test/windowDimensions';

import { ListRow } from './ListRow';

test.each([
  [0.8, 1],
  [1, 1],
  [2, 2],
])(
  'at font scale %d, a one-line title may take %d lines',
  (fontScale, lineCount) => {
    setWindowDimensions({ fontScale });

    renderComponent(<ListRow title="Winter Gala team" numberOfLines={1} />);

    expect(screen.getByText('Winter Gala team')).toHaveProp(
      'numberOfLines',
      lineCount,
    );
  },
);
