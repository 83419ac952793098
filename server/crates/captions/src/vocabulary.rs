//! Word lists. Every function takes a normalised word.

use std::collections::HashSet;
use std::sync::LazyLock;

use fondmap_search::{hebrew, split_words};

macro_rules! define_word_list {
    ($(#[$documentation:meta])* $function:ident, $words:expr) => {
        $(#[$documentation])*
        pub fn $function(word: &str) -> bool {
            static WORDS: LazyLock<HashSet<String>> =
                LazyLock::new(|| split_words($words).into_iter().collect());
            WORDS.contains(word)
        }
    };
}

define_word_list!(
    /// Can start a name.
    is_article,
    "the a o os as le la les l el il lo"
);

define_word_list!(
    /// Stays in lower case inside a capitalised name.
    is_connector,
    "the and of de da do das dos du des del della di d la le les l el e et y von van"
);

define_word_list!(
    /// Usually comes right before a venue's name.
    is_venue_cue,
    "at called named visit visited visiting try tried trying from to out ב ל מ מסעדת"
);

define_word_list!(
    /// Usually comes right before a city or neighbourhood.
    is_area_cue,
    "in near around across"
);

define_word_list!(
    /// With a colon, introduces a name or address as a pin emoji does.
    is_location_label,
    "location address where venue מיקום כתובת איפה"
);

define_word_list!(
    /// Is followed by a full stop that does not end a sentence.
    is_abbreviation,
    "st mt dr mr mrs sta av ave r"
);

define_word_list!(
    /// Starts an address whose house number comes last.
    is_street_type,
    "rua r avenida av largo praça travessa calle carrer via viale piazza רחוב רח שדרות"
);

define_word_list!(
    /// Says what kind of place a name is, so people often leave it out or translate it.
    is_place_type,
    "cafe caffe coffee restaurant restaurante ristorante bar pub bistro brasserie diner deli \
     delicatessen bakery kitchen grill pizzeria pizza burger burgers steakhouse eatery tavern \
     taberna cervejaria club lounge rooftop hotel hostel museum museu musee museo gallery center \
     centre theatre theater park parque parc garden gardens jardim jardin market mercado beach \
     praia plage shop store company co \
     מסעדת מסעדה קפה בר מאפיית מלון מוזיאון מוזאון גלריה מרכז פארק גן שוק חוף עין מעיין הר תל נחל \
     מצפה מצפור תצפית בית חוות מערת חורבת גבעת יער שמורת יקב מנזר מבצר"
);

define_word_list!(
    /// Cannot start or end a name.
    is_function_word,
    "i im ive me my we our us you your he she it its they their this that these those is are was \
     were be been am have has had does did dont doesnt didnt cant will would can could should and \
     or but if then than so because when where what who why how which while with without for from \
     to at in on of by about into over after before until not no yes just very really also too \
     there here vs pov ok omg \
     אני אנחנו אתה את אתם הוא היא הם זה זאת זו של על עם אל כל גם רק לא כן אם או אבל אז ואז כי מה מי \
     איך איפה יש אין היה הכי מאוד עוד כבר כמו אחרי אחר ואחר כך לפני ליד בין שם משם ומשם פה כאן לכם לנו"
);

define_word_list!(
    is_frequent_word,
    "all any some every one two three four five first last next new old big little small good great \
     best better perfect favorite favourite amazing beautiful nice real free fresh hot sweet local \
     famous iconic legendary hidden secret special happy top must more most only ever never always now today tonight \
     day days night nights morning evening weekend week year time hour hours summer winter spring \
     fall sunday monday tuesday wednesday thursday friday saturday sunrise sunset go going went come \
     get got make made take took see look love like need want know think eat eats drink drinks walk \
     save share follow check book thank thanks welcome enjoy stay worth visit try place places spot \
     spots city town village street home house room world life view views trip travel tour guide list \
     plan date friends family kids people thing things way side end gem vibes art music live open \
     food foodie breakfast brunch lunch dinner dessert wine beer cocktails tea sushi sandwich \
     sandwiches steak chicken noodles ice cream cake bagels tacos pasta seafood vegan vegetarian \
     italian thai chinese japanese mexican indian french sun sea river blue golden north south east \
     west church history nature fyp viral reels explore \
     יום לילה בוקר ערב שבת שישי שבוע טיול טיולים מסלול חופשה ילדים משפחה חברים אוכל ארוחת צהריים \
     ים נוף טבע מים שקיעה זריחה מקום עיר ארץ צפון דרום מדבר חדש ישן גדול קטן טוב יפה מושלם כיף \
     מומלץ חובה תודה שלום אהבה דרך רחוב סיור ביקור"
);

/// Follows a city in hashtags such as `#portofood`.
pub const HASHTAG_TOPICS: [&str; 16] = [
    "food",
    "foodie",
    "eats",
    "restaurants",
    "coffee",
    "cafe",
    "bars",
    "beer",
    "pizza",
    "bakery",
    "life",
    "nightlife",
    "travel",
    "trip",
    "guide",
    "city",
];

/// Returns whether `word` tells one place from another of its kind.
pub fn is_distinctive(word: &str) -> bool {
    let is_generic = |word| is_place_type(word) || is_article(word) || is_connector(word);
    !is_generic(word) && !hebrew::strip_article(word).is_some_and(is_place_type)
}

/// Returns whether `word` is likely to be ordinary text and not part of a name.
pub fn is_ordinary(word: &str) -> bool {
    let is_listed =
        |word| !is_distinctive(word) || is_function_word(word) || is_frequent_word(word);
    is_listed(word) || hebrew::strip_prefixes(word).any(is_frequent_word)
}
