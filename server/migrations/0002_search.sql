-- Search. Stored text and typed text go through the same folding, so an INSERT is all it takes.

-- Lower-case words with one space between them. Accents, vowel points, invisible marks, apostrophes
-- and quotes (which serve as gershayim) vanish; a maqaf and all other punctuation split; and final
-- Hebrew letters take their ordinary form. Hebrew is named by range so that no locale changes this.
-- "G-d" is read as the word that it stands for.
CREATE FUNCTION fold_for_search(original text) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN btrim(regexp_replace(
    translate(
      regexp_replace(lower(regexp_replace(
        normalize(replace(original, '´', ''), NFKD),
        '[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u00ad\u200b-\u200f''"`‘’“”ʻʼʾʿ׳״]',
        '', 'g'
      )), '\mg-d', 'god', 'g'),
      'ךםןףץ', 'כמנפצ'
    ),
    '[^[:alnum:]\u05d0-\u05ea]+', ' ', 'g'
  ));

-- 'simple' has no stop words and no stemming, so "who you are" and "happine" both find their text.
CREATE FUNCTION search_vector(original text) RETURNS tsvector LANGUAGE sql IMMUTABLE
  RETURN to_tsvector('simple', fold_for_search(original));

ALTER TABLE rabbis ADD search tsvector GENERATED ALWAYS AS (search_vector(name)) STORED;
ALTER TABLE topics ADD search tsvector GENERATED ALWAYS AS (search_vector(name)) STORED;
ALTER TABLE transcript_cues ADD search tsvector GENERATED ALWAYS AS (search_vector(text)) STORED;
CREATE INDEX ON rabbis USING gin (search);
CREATE INDEX ON topics USING gin (search);
CREATE INDEX ON transcript_cues USING gin (search) WITH (fastupdate = off);

-- Each row holds the spellings of one term, folded. They widen the query and not the index, so a row
-- that an operator adds works at once.
CREATE TABLE term_spellings (
  spellings text[] PRIMARY KEY,
  CONSTRAINT spellings_must_be_single_lower_case_words
    CHECK (array_to_string(spellings, ',', '') ~ '^[a-z\u05d0-\u05ea]+(,[a-z\u05d0-\u05ea]+)+$')
);

INSERT INTO term_spellings
SELECT string_to_array(fold_for_search(line), ' ')
FROM string_to_table(btrim('
  shabbat shabbos shabbes shabat shabos shabbas sabbath
  sukkot sukkos succot succos sukot sukos sukkoth succoth
  sukkah succah sukka succa sukah
  shavuot shavuos shavuoth shevuos
  pesach pesah passover
  chanukah hanukkah chanuka hanukah hanukka chanukkah channukah hannukah
  hashanah hashana hashono
  kippur kipur
  teshuvah teshuva tshuva tshuvah
  emunah emuna emunoh
  bitachon bitahon bitochon
  tefillah tefilah tefila tefilla tfila tfilah
  tefillin tefilin tfillin
  tallit tallis talit talis
  tzitzit tzitzis tsitsit
  mezuzah mezuza
  mitzvah mitzva mitsva mitsvah
  mitzvot mitzvos mitsvot mitzvoth
  torah tora toyrah
  mishnah mishna
  gemara gemora gemorah
  halachah halacha halakha halakhah halocha
  parsha parshah parasha parashah parshat parshas parashat
  avot avos avoth
  pirkei pirke pirkey
  berachah beracha bracha brachah brocha berakhah
  berachot berachos brachot brachos brochos berakhot
  chesed chessed hesed
  tzedakah tzedaka tsedaka tzedoko
  maaser maser maasser
  simchah simcha simha simchat simchas
  kavanah kavana kavannah kavanna
  mussar musar
  middot middos midot midos
  neshamah neshama neshomo
  kashrut kashrus
  kiddush kidush
  havdalah havdala
  challah challa hallah
  matzah matza matzo
  haggadah hagadah haggada hagada
  lashon loshon
  hara hora
  shalom sholom
  shmita shmitah shemitah shemita shemittah shmittah
  bereishit bereishis bereshit breishit beresheet
  shemot shemos shmot
  tehillim tehilim
  kohelet koheles
  taanit taanis
  avraham avrohom abraham
  yitzchak yitzchok yitzhak isaac
  yaakov yakov jacob
  moshe moishe moses
  chassidut chassidus hasidut chasidut chasidus
  mashiach moshiach
  rabbi rav rebbe
', E'\n'), E'\n') AS line;

-- Each typed word matches the words that start with it, and its term's other spellings. From four
-- letters on, the start of a spelling is enough. `joiner` is a tsquery operator: &, | or <->.
CREATE FUNCTION search_query(typed text, joiner text) RETURNS tsquery LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT to_tsquery('simple', string_agg(
      '(' || concat_ws(' | ', word || ':*', others.spellings) || ')', joiner ORDER BY place
    ))
    FROM string_to_table(fold_for_search(typed), ' ') WITH ORDINALITY AS words (word, place),
      LATERAL (
        -- With an s too, which is what folding leaves of a possessive.
        SELECT string_agg(format('%1$s | %1$ss', spelling), ' | ')
        FROM term_spellings, unnest(spellings) AS spelling
        WHERE word = ANY (spellings)
          OR (char_length(word) >= 4 AND ' ' || array_to_string(spellings, ' ') LIKE '% ' || word || '%')
      ) AS others (spellings)
  );
END $$;
