#pragma once

#include <cstdint>
#include <vector>

namespace tunefelt {

// The power of digital silence, -200 dBFS. It keeps ratios and logarithms of levels finite.
inline constexpr float kMinPower = 1e-20f;

// One value per frame.
using FrameSeries = std::vector<float>;

// From a 32 ms window, which resolves attacks.
struct WidebandFeatures {
  // Mean square of the samples.
  FrameSeries power;
  // Power weighted by the square of the frequency.
  FrameSeries brightness;
  // Rise in log power, weighted towards the bands in which drums stand out of a mix.
  FrameSeries percussiveFlux;
  // Power below 110 Hz.
  FrameSeries kickPower;
  // Mean log2 power of the bands above 5 kHz.
  FrameSeries trebleLevel;
  // Power that the bands above 4 kHz have gained in 20 ms.
  FrameSeries addedTreblePower;
  // Peakiness of the spectrum from 2 to 5 kHz: about 0.5 for noise, and more for partials.
  FrameSeries tonality;
  // Compressed power in the range of the first three formants.
  FrameSeries vowelLoudness;
  // Share of the power that lies between 110 Hz and 1 kHz.
  FrameSeries sonority;
};

// From a 64 ms window, which resolves partials. All describe the range below 4 kHz.
struct NarrowbandFeatures {
  // Rise in log power that vibrato does not explain.
  FrameSeries noteFlux;
  // Sum of the bin magnitudes.
  FrameSeries magnitude;
  // Mean difference of the magnitudes of bins 62 Hz apart, relative to their sum: 0.29 for noise,
  // and up to 1 for partials.
  FrameSeries contrast;
  // Sum of the increases in bin magnitude from 20 ms before the frame to 20 ms after it.
  FrameSeries magnitudeFlux;
  // Sum of the squares of those increases: the power of the sound that starts in the frame.
  FrameSeries addedPower;
  // Distance between the spectra of the seconds before and after the frame, whatever their levels.
  // It peaks where the chord changes.
  FrameSeries harmonicChange;
};

// From the envelope of the waveform's first difference, which emphasises the treble.
struct AttackFeatures {
  // Power after the frame's steepest rise, divided by the power before it.
  FrameSeries powerRatio;
  // Time of the rise, relative to the frame's time.
  std::vector<std::int8_t> offsetMs;
};

// What the streaming pass keeps of the mono signal, about 65 bytes per frame.
struct FrameFeatures {
  WidebandFeatures wideband;
  NarrowbandFeatures narrowband;
  AttackFeatures attack;
};

}  // namespace tunefelt
