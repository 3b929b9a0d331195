-- The language of a phone's pushes and live banners. users.language is the latest choice on any phone.
ALTER TABLE sessions ADD COLUMN language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'kn'));

UPDATE sessions SET language = users.language
FROM users WHERE users.id = sessions.user_id AND users.language <> 'en';
