#pragma once

#include <cstddef>
#include <functional>
#include <vector>

namespace tunefelt::test {

// Mono samples at kSampleRateHz, unless a function takes another rate. Times are in seconds.
using Signal = std::vector<float>;
inline constexpr int kSampleRateHz = 16000;

struct Tone {
  double frequencyHz = 440;
  double duration = 1;
  double amplitude = 0.3;
  // Harmonic n has 1 / n of the amplitude.
  int harmonicCount = 1;
  // Peak deviation of a 5.5 Hz vibrato.
  double vibratoCents = 0;
  // Peak deviation of the amplitude, as a share of it, in phase with the vibrato.
  double tremoloDepth = 0;
  int sampleRateHz = kSampleRateHz;
};

enum class NoiseColor { white, brown };

// Calls computeSample with each sample's time, in order.
Signal createSignal(double duration, const std::function<double(double)>& computeSample,
                    int sampleRateHz = kSampleRateHz);
Signal createSilence(double duration);
// Fades in over 5 ms and out over 20 ms.
Signal createTone(const Tone& tone);
Signal createNoise(double duration, double rmsAmplitude, NoiseColor color = NoiseColor::white);

Signal createKick();
Signal createSnare();
Signal createHiHat();
Signal createClick();

struct Speech {
  Signal signal;
  std::vector<double> vowelTimes;
};

// Formant-synthesised syllables of irregular length, with gliding pitch and fricatives.
Speech createSpeech(double duration, double meanPitchHz);

// Adds `sound` to `signal` at each time, and extends `signal` where needed.
Signal addSounds(Signal signal, const Signal& sound, const std::vector<double>& times = {0});
Signal scaleSignal(Signal signal, double gain);
Signal concatenateSignals(const std::vector<Signal>& signals);
std::vector<float> interleaveChannels(const std::vector<Signal>& channels);
std::vector<double> createRegularTimes(double firstTime, double interval, std::size_t count);

}  // namespace tunefelt::test
