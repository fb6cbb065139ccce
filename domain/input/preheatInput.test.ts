import { parsePreheat } from './preheatInput';

describe('parsePreheat', () => {
  test.each([
    ['', null],
    ['0', 0],
    ['30', 30],
  ])('reads minutes %j as %j', (minutes, preheatMin) => {
    expect(parsePreheat({ isEnabled: true, minutes }).value).toEqual({
      preheat: true,
      preheatMin,
    });
  });

  test.each(['31', '2.5', '-1', 'five'])('rejects minutes %j', minutes => {
    expect(parsePreheat({ isEnabled: true, minutes })).toEqual({
      isValid: false,
      message: 'Enter whole minutes from 0 to 30.',
    });
  });

  test.each(['5', '31'])('ignores minutes %j when preheat is No', minutes => {
    expect(parsePreheat({ isEnabled: false, minutes }).value).toEqual({
      preheat: false,
      preheatMin: null,
    });
  });
});
