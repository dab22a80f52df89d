akiva : aa0 k iy1 v ax0
ani : aa0 n iy1
avot : aa0 v ow1 t
ay : ey1
beitzah : b ey0 t s aa1
berakhot : b r aa0 k ow1 t
carob : k eh1 r ax0 b
chanukah : hh aa1 n uw0 k aa0
derabbi : d ax0 r aa1 b iy0
deuteronomy : d uw1 t er0 aa1 n ax0 m iy0
emunah : eh0 m uw0 n aa1
hagar : hh aa0 g aa1 r
hillel : hh ih0 l eh1 l
honi : hh ow1 n iy0
keva : k eh1 v aa0
lamentations : l ae1 m ax0 n t ey1 sh ax0 n z
live : l ih1 v
maaser : m aa0 ax0 s eh1 r
mekhilta : m ax0 k iy1 l t aa0
mishnah : m ih1 sh n ax0
modeh : m ow0 d eh1
nachum : n aa1 hh uw0 m
natan : n aa0 t aa1 n
perachyah : p eh0 r aa1 k y aa0
proverbs : p r aa1 v er0 b z
ramban : r aa0 m b aa1 n
rashi : r aa1 sh iy0
read : r iy1 d
sanhedrin : s aa0 n hh eh1 d r ih0 n
shabbat : sh ax0 b aa1 t
shammai : sh aa1 m ay0
shimon : sh iy0 m ow1 n
sukkah : s uw0 k aa1
sukkot : s uw0 k ow1 t
taanit : t aa0 ax0 n iy1 t
talmud : t aa1 l m uh0 d
tarfon : t aa0 r f ow1 n
torah : t ow1 r aa0
yehoshua : y ax0 hh ow0 sh uw1 ax0
yochai : y ow0 hh ay1
yoma : y ow1 m aa0
zoma : z ow1 m aa0
