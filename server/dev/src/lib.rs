//! Local stand-ins for the server's external services, used by `npm run dev` and by the tests.

pub mod mail_sink;
