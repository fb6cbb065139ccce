import { parseTemperature } from './temperatureInput';

describe('parseTemperature', () => {
  test.each([
    ['182,5', 182.5],
    ['182.5', 182.5],
    [' 182.5 ', 182.5],
    ['0200', 200],
    ['٢٠٠', 200],
    ['١٨٢٫٥', 182.5],
    ['۲۰۰', 200],
    ['२००', 200],
    ['２００', 200],
    ['\u200f200', 200],
  ])('reads %j as %d', (text, temperatureValue) => {
    expect(parseTemperature({ text, unit: 'C' })).toEqual({
      isValid: true,
      value: { temperatureValue, temperatureUnit: 'C' },
    });
  });

  test.each([
    ['50', 'C'],
    ['300', 'C'],
    ['120', 'F'],
    ['570', 'F'],
  ])('accepts the limit %s °%s without converting it', (text, unit) => {
    expect(parseTemperature({ text, unit }).value).toEqual({
      temperatureValue: Number(text),
      temperatureUnit: unit,
    });
  });

  test.each([
    ['', 'Enter a temperature.'],
    ['  ', 'Enter a temperature.'],
    ['1.8,2', 'Use one decimal point or comma at most.'],
    ['2e2', 'Use digits only, without letters, spaces or symbols.'],
    ['0xC8', 'Use digits only, without letters, spaces or symbols.'],
    ['2 00', 'Use digits only, without letters, spaces or symbols.'],
    ['.', 'Use digits only, without letters, spaces or symbols.'],
    ['-200', 'Enter the temperature without a minus sign.'],
    ['−200', 'Enter the temperature without a minus sign.'],
    ['182.55', 'Use one decimal place at most.'],
  ])('names the cause when it rejects %j', (text, message) => {
    expect(parseTemperature({ text, unit: 'C' })).toEqual({
      isValid: false,
      message,
    });
  });

  test.each([
    ['400', 'C', 'Enter 50 to 300\u00a0°C. Did you mean °F?'],
    ['300.1', 'C', 'Enter 50 to 300\u00a0°C. Did you mean °F?'],
    ['119.9', 'F', 'Enter 120 to 570\u00a0°F. Did you mean °C?'],
  ])('suggests the other unit for %s °%s', (text, unit, message) => {
    expect(parseTemperature({ text, unit }).message).toBe(message);
  });

  test.each([
    ['20', 'C', 'Enter 50 to 300\u00a0°C.'],
    ['49.9', 'C', 'Enter 50 to 300\u00a0°C.'],
    ['600', 'C', 'Enter 50 to 300\u00a0°C.'],
    ['570.1', 'F', 'Enter 120 to 570\u00a0°F.'],
  ])('states only the range for %s °%s', (text, unit, message) => {
    expect(parseTemperature({ text, unit }).message).toBe(message);
  });
});
