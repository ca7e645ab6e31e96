import {
  getTitleFromFileName,
  guessMediaKind,
} from '@/services/library/fileNames';

describe('getTitleFromFileName', () => {
  it.each([
    ['Harbour fireworks.MOV', 'Harbour fireworks'],
    ['100% #1 hit.mp3', '100% #1 hit'],
    ['Party 🎉.m4a', 'Party 🎉'],
    ['أغنية الصباح.mp3', 'أغنية الصباح'],
    ['No extension', 'No extension'],
    ['Take 1.25', 'Take 1.25'],
    ['Mr. Blue.Sky.3gp', 'Mr. Blue.Sky'],
    ['  Two\nlines .wav', 'Two lines'],
    ['.mp3', 'Untitled'],
    [null, 'Untitled'],
  ])('converts %j to %j', (fileName, expected) => {
    expect(getTitleFromFileName(fileName)).toBe(expected);
  });

  it('truncates a name to 120 characters', () => {
    expect(getTitleFromFileName(`${'a'.repeat(300)}.mp3`)).toBe(
      'a'.repeat(120),
    );
  });

  it('does not split a surrogate pair when it truncates', () => {
    expect(getTitleFromFileName(`${'a'.repeat(119)}🎉`)).toBe('a'.repeat(119));
  });
});

describe('guessMediaKind', () => {
  it.each([
    ['Song.M4P', 'audio'],
    ['Movie.m4v', 'video'],
    [null, 'video'],
  ])('classifies %j as %s', (fileName, expected) => {
    expect(guessMediaKind(fileName)).toBe(expected);
  });
});
