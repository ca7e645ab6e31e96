#pragma once

#include <cstddef>

#include "features/measurements.h"

namespace tunefelt {

// Whether the percussive flux at `frame` comes from the melody alone. Vibrato moves the partials of
// a bright note from one band to the next, which raises the flux without any attack.
bool isMelodyModulation(const Measurements& measurements, std::size_t frame);

// Whether one note of the melody lasts through `frame`, with at most vibrato and tremolo.
bool isWithinHeldNote(const Measurements& measurements, std::size_t frame);

}  // namespace tunefelt
