//! Text normalisation shared by search, the geocoder and the assistant.
